import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createLocalGateway, sampleOutage } from '../../../dev/app/local-gateway';
import { openFolder } from '../../src/device/folder';
import { pollWhileClosed } from '../../src/push/poll-while-closed';
import { openServerGateway } from '../../src/push/server-gateway';
import { cached, openApp, restartApp, world } from '../support/app';
import { runBackgroundTasks, system, tapNotification } from '../support/native/notifications';
import { disk } from '../support/native/storage';

const OWN_OUTAGE = 'Falta de energia na sua unidade';
const emergencyTab = { name: /Emerg/, selected: true };

/** In a municipality of her own, since the tests of both presets share one server. */
function customer() {
  const municipalityId = `9${Math.random().toFixed(6).slice(2)}`;
  return world('customer', { unit: { municipalityId } });
}

function outageAt({ unit }) {
  const shutdown = { kind: 'emergency', municipalityId: unit.municipalityId, areas: ['Batel'] };
  return world('utility/grid/open', shutdown, [unit.id]);
}

const cursorFile = () => [...disk.files.keys()].find((uri) => uri.endsWith('notice-cursor.json'));

async function openListening(location = '/') {
  const ana = await customer();
  openApp(location, ana);
  await waitFor(() => expect(cursorFile()).toBeDefined());
  return ana;
}

test('acceptance 10: once allowed, an outage shows as a notification that opens the emergency tab', async () => {
  const ana = await openListening();
  expect(system.permission).toBe('undetermined');
  fireEvent.press(await screen.findByLabelText('Avisos'));
  fireEvent.press(await screen.findByText('Ativar notificações'));
  await waitFor(() => expect(screen.queryByText('Ativar notificações')).not.toBeOnTheScreen());

  await outageAt(ana);
  await waitFor(() => expect(system.sounded).toEqual([OWN_OUTAGE]));
  await tapNotification();
  expect(await screen.findByRole('tab', emergencyTab)).toBeOnTheScreen();
});

test('phones that lose the server together come back spread out', async () => {
  const timers = jest.spyOn(globalThis, 'setTimeout');
  const session = { folder: openFolder('crowd'), call: () => Promise.reject(new Error('Gone')) };
  const stops = Array.from({ length: 50 }, () => openServerGateway(session).onMessage(jest.fn()));
  await new Promise(setImmediate);
  const delays = timers.mock.calls.map(([, ms]) => ms);
  timers.mockRestore();
  stops.forEach((stop) => stop());

  expect(delays).toHaveLength(50);
  expect(Math.max(...delays) - Math.min(...delays)).toBeGreaterThan(2500);
});

test('a closed app polls, a tap starts it on the emergency tab, and the next start is on Home', async () => {
  system.permission = 'granted';
  pollWhileClosed(process.env.TEST_SERVER_URL);
  const ana = await openListening();
  screen.unmount();

  await outageAt(ana);
  await waitFor(async () => {
    await runBackgroundTasks();
    expect(system.sounded).toEqual([OWN_OUTAGE]);
  });
  const response = await tapNotification();
  openApp();
  expect(await screen.findByRole('tab', emergencyTab)).toBeOnTheScreen();

  system.lastResponse = response;
  restartApp();
  await world('utility/office/sendCutNotice', ana.unit.id);
  await cached('cutNotice/');
  expect(await screen.findByLabelText('Avisos')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', emergencyTab)).toBeNull();
});

test('a notice that comes by socket, by poll and after a restart is shown once', async () => {
  system.permission = 'granted';
  pollWhileClosed(process.env.TEST_SERVER_URL);
  const ana = await openListening();
  const forgetCursor = () => disk.files.set(cursorFile(), '"0"');
  await outageAt(ana);
  await waitFor(() => expect(system.raised).toEqual([OWN_OUTAGE]));

  forgetCursor();
  await runBackgroundTasks();
  forgetCursor();
  restartApp();
  await world('utility/office/sendCutNotice', ana.unit.id);
  await waitFor(() => expect(system.raised).toEqual([OWN_OUTAGE, 'Aviso de corte']));
});

test('300 outages in other streets make one sound, and one at the own unit makes another', async () => {
  system.permission = 'granted';
  const local = createLocalGateway();
  const listening = jest.spyOn(local, 'onMessage');
  openApp('/', await customer(), { pushGateways: [() => local] });
  await waitFor(() => expect(listening).toHaveBeenCalled());

  for (let street = 1; street <= 300; street++) {
    const data = { ...sampleOutage().data, id: `${street}`, tag: 'elsewhere', elsewhere: true };
    await local.raise({ notification: { title: `Rua ${street}`, body: '' }, data });
  }
  const onShow = () => [...system.tray.values()].map(({ content }) => content.title);
  expect([system.sounded, onShow()]).toEqual([['Rua 1'], ['Rua 300']]);

  await local.raise(sampleOutage());
  expect([system.sounded, onShow()]).toEqual([['Rua 1', OWN_OUTAGE], [OWN_OUTAGE]]);
});

test('with permission denied, the toggles point to the system, and a notice shows in the app', async () => {
  system.answer = 'denied';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const ana = await openListening('/settings');
  fireEvent.press(await screen.findByText('Ativar notificações'));
  expect(await screen.findAllByText('Ative nos ajustes do sistema')).toHaveLength(3);
  fireEvent.press(screen.getByText('As notificações estão bloqueadas'));
  expect(openSettings).toHaveBeenCalled();

  await outageAt(ana);
  expect(await screen.findByText(OWN_OUTAGE)).toBeOnTheScreen();
});

test('a session that is ended elsewhere clears the notifications and ends the background poll', async () => {
  system.permission = 'granted';
  const ana = await openListening('/settings');
  await outageAt(ana);
  await waitFor(() => expect([system.tray.size, system.scheduledTasks.size]).toEqual([1, 1]));

  await fetch(`${process.env.TEST_SERVER_URL}/api/sessions/current`, {
    method: 'DELETE',
    headers: { authorization: `Bearer ${ana.token}` },
  });
  await waitFor(() => expect([system.tray.size, system.scheduledTasks.size]).toEqual([0, 0]));
});

test('without permission, a closed app leaves a notice for the open one to show', async () => {
  pollWhileClosed(process.env.TEST_SERVER_URL);
  const ana = await openListening();
  screen.unmount();
  await world('utility/office/sendCutNotice', ana.unit.id);
  await world('drain');
  await runBackgroundTasks();

  openApp('/safety');
  expect(await screen.findByText('Aviso de corte')).toBeOnTheScreen();
});

test('a notice that the system fails to raise does not take the rest of its batch with it', async () => {
  Object.assign(system, { permission: 'granted', failing: OWN_OUTAGE });
  const ana = await openListening();
  screen.unmount();
  await outageAt(ana);
  await world('drain');
  await world('utility/office/sendCutNotice', ana.unit.id);
  await world('drain');

  openApp('/safety');
  await waitFor(() => expect(system.raised).toEqual(['Aviso de corte']));
});
