import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { cached, openApp, restartApp, world } from '../support/app';
import { httpFetch, intercept, setConnected, shed } from '../support/native/network';
import { system } from '../support/native/notifications';
import { shared } from '../support/native/sharing';
import { disk, keychain } from '../support/native/storage';

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

async function signInWithCode({ email }) {
  await press('Com código', 'tab');
  fireEvent.changeText(screen.getByLabelText('E-mail ou celular'), email);
  await press('Enviar código');
  const field = await screen.findByLabelText('Código');
  expect(field.props).toMatchObject({ autoComplete: 'one-time-code', inputMode: 'numeric' });
  fireEvent.changeText(field, await world('codeSentTo', email));
  await press('Confirmar');
}

function askServer(path, { token }) {
  return httpFetch(`${process.env.TEST_SERVER_URL}/api${path}`, {
    headers: { authorization: `Bearer ${token}` },
  });
}

/** From now on, calls to these addresses are answered only once `release` is called. */
function hold(address) {
  const held = [];
  const stop = intercept(address, async (pass) => {
    const answer = await pass();
    await new Promise((resolve) => held.push(resolve));
    return answer;
  });
  const release = () => {
    stop();
    held.forEach((resolve) => resolve());
  };
  return { held, release };
}

test('signing in leads where the visitor was going, and the keychain keeps the session', async () => {
  const ana = await world('customer');
  openApp('/contact');
  expect((await screen.findByLabelText('Senha')).props).toMatchObject({
    autoComplete: 'current-password',
    secureTextEntry: true,
  });
  await signInWithCode(ana);
  expect(await screen.findByLabelText('Telefone fixo (opcional)')).toBeOnTheScreen();
  expect(keychain.has('session-token')).toBe(true);

  restartApp('/settings');
  await press(/Baixar meus dados/);
  await waitFor(() => expect(shared).toMatchObject([{ mimeType: 'application/json' }]));
  expect(JSON.parse(shared[0].text).account.email).toBe(ana.email);
});

test("on a shared phone, the next person gets none of the last one's bills, PDFs or notices", async () => {
  const [ana, bia] = [await world('customer'), await world('customer')];
  const anasBill = `/bills/${ana.bills[0].id}?unit=${ana.unit.id}`;
  system.permission = 'granted';
  openApp(anasBill, ana);
  await press('2ª via em PDF');
  await waitFor(() => expect(shared).toHaveLength(1));
  await waitFor(async () =>
    expect(await (await askServer('/notifications', ana)).json()).toMatchObject({
      registered: true,
    }),
  );
  const { municipalityId } = ana.unit;
  await world('utility/grid/open', { kind: 'emergency', municipalityId, areas: ['Rua da Ana'] }, [
    ana.unit.id,
  ]);
  await world('drain');

  const bills = hold(/\/(bills|pdf)$/);
  restartApp(`/bills/${ana.bills[1].id}?unit=${ana.unit.id}`);
  await press('2ª via em PDF');
  await waitFor(() => expect(bills.held.length).toBeGreaterThan(1));
  await waitFor(() => expect(system.tray.size).not.toBe(0));
  setConnected(false);
  await press('Ajustes', 'tab');
  await press('Sair');
  await press('Entrar');
  setConnected(true);
  await signInWithCode(bia);
  await screen.findByText('Copiar Pix');
  bills.release();

  for (const start of [() => press('Contas', 'tab'), () => restartApp('/bills')]) {
    await start();
    await screen.findByText(new RegExp(bia.unit.id));
    expect(screen.queryByText(new RegExp(ana.unit.id), { includeHiddenElements: true })).toBeNull();
    expect([...disk.files].join()).not.toMatch(new RegExp(`\\b${ana.unit.id}\\b|\\.pdf`));
    expect(JSON.stringify([...system.tray.values()])).not.toContain(ana.unit.id);
  }
  await waitFor(async () => expect((await askServer('/home', ana)).status).toBe(401));
});

test('signing out forgets the chosen municipality, and reaches a server that was busy at first', async () => {
  const ana = await world('customer');
  await AsyncStorage.setItem('preference/municipality', '"4113700"');
  openApp('/lighting', ana);
  await screen.findByText('Londrina');
  const stop = intercept(/\/sessions\/current$/, () => shed().finally(stop));
  await press('Ajustes', 'tab');
  await press('Sair');
  await waitFor(async () => expect((await askServer('/home', ana)).status).toBe(401));

  restartApp('/lighting');
  await screen.findByText('Iluminação pública');
  expect(screen.queryByText('Londrina')).toBeNull();
});

test('a token that outlived the removal of the app is revoked, not used', async () => {
  const ana = await world('account');
  disk.folders.clear();
  openApp('/', ana);
  expect(await screen.findByText('Continuar sem cadastro')).toBeOnTheScreen();
  await waitFor(async () => expect((await askServer('/home', ana)).status).toBe(401));
});

test('a token that outlived the app and cannot be read at first is not kept for later', async () => {
  disk.folders.clear();
  keychain.set('session-token', new Error('The keychain is busy'));
  openApp();
  await screen.findByText('Continuar sem cadastro');
  expect(keychain.has('session-token')).toBe(false);
});

test('with a keychain that cannot be read, the app opens with the emergency phone and erases nothing', async () => {
  const pdf = `${disk.documents}/sessions/someone/conta.pdf`;
  disk.files.set(pdf, '%PDF-');
  keychain.set('session-token', new Error('Could not decrypt the value'));
  openApp();
  expect(await screen.findByText(/Emergência: ligue 0800/)).toBeOnTheScreen();
  expect(disk.files.has(pdf)).toBe(true);
});

test('a sign-up that was left keeps its e-mail, and never stores its password', async () => {
  openApp('/create-account');
  fireEvent.changeText(await screen.findByLabelText('Senha (opcional)'), 'café com pinhão');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@example.com');
  await cached('ana@example.com');
  expect([...disk.files].join()).not.toContain('pinhão');

  restartApp('/create-account');
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});
