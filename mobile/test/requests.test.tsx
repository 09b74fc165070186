import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openApp, world } from './support/app';
import { pickers } from './support/native/pickers';
import { disk } from './support/native/storage';

async function press(label) {
  const button = await screen.findByText(label);
  await act(async () => fireEvent.press(button));
}

/** The content of the file that reached the utility with the protocol on the screen. */
async function arrivedFile() {
  const number = (await screen.findByText(/^2027 \d{4} \d{4}$/)).props.children.replace(/ /g, '');
  return waitFor(async () => {
    const [{ attachment }] = await world('utility/ledger/requestsOf', number);
    return Buffer.from(attachment.base64, 'base64').toString('latin1');
  });
}

test('a denied camera points to the settings, and once allowed its photo is sent shrunk', async () => {
  openApp('/self-reading', await world('customer'));
  fireEvent.changeText(await screen.findByLabelText('Leitura do medidor'), '10520');
  expect(await screen.findByText(/conta mínima .* 50 kWh/)).toBeOnTheScreen();

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  pickers.cameraAllowed = false;
  await press('Tirar foto');
  await press('Abrir ajustes');
  expect(openSettings).toHaveBeenCalled();

  pickers.cameraAllowed = true;
  pickers.photo = { uri: 'file:///cache/medidor.heic', width: 3000, height: 4000 };
  await press('Tirar foto');
  await screen.findByText('Foto anexada');
  await press('Enviar leitura');
  expect(await arrivedFile()).toContain('1224x1632');
});

test('a receipt that is too large is turned away, and a smaller PDF is sent and not kept', async () => {
  const cut = { reason: 'debt', at: '2026-01-06T13:00:00.000Z' };
  const ana = await world('customer', {
    unit: { supplyStatus: 'cut', cut },
    billing: { unpaid: 2 },
  });
  openApp('/payment-notice', ana);
  fireEvent.changeText(await screen.findByLabelText('Telefone de contato'), '41999990000');

  pickers.document = { uri: 'file:///cache/comprovante.pdf' };
  disk.files.set(pickers.document.uri, '%PDF-1.4'.padEnd(3_000_001));
  await press('Escolher PDF');
  expect(await screen.findByText(/tem mais de 3 MB/)).toBeOnTheScreen();

  disk.files.set(pickers.document.uri, '%PDF-1.4 comprovante');
  await press('Escolher PDF');
  await screen.findByText('PDF anexado');
  await press('Enviar comprovante');
  expect(await arrivedFile()).toBe('%PDF-1.4 comprovante');
  expect(disk.files.has(pickers.document.uri)).toBe(false);
});
