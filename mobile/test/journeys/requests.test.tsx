import { MINUTE_MS } from '@minha-luz/core/time/days';
import { timeoutManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { cached, openApp, restartApp, world } from '../support/app';
import { intercept, neverAnswer } from '../support/native/network';
import { pickers } from '../support/native/pickers';
import { disk } from '../support/native/storage';

const PHOTO = { uri: 'file:///cache/medidor.heic', width: 3000, height: 4000 };

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

const press = async (label) => fireEvent.press(await screen.findByText(label));

/** The content of the file that reached the utility with the protocol on the screen. */
async function arrivedFile() {
  const number = (await screen.findByText(/^2027 \d{4} \d{4}$/)).props.children.replace(/ /g, '');
  return waitFor(async () => {
    const [{ attachment }] = await world('utility/ledger/requestsOf', number);
    return Buffer.from(attachment.base64, 'base64').toString('latin1');
  });
}

test('a denied camera points to the settings, and once allowed its photo is sent shrunk and not kept', async () => {
  openApp('/self-reading', await world('customer'));
  fireEvent.changeText(await screen.findByLabelText('Leitura do medidor'), '10520');
  expect(await screen.findByText(/conta mínima .* 50 kWh/)).toBeOnTheScreen();

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  pickers.cameraAllowed = false;
  await press('Tirar foto');
  await press('Abrir ajustes');
  expect(openSettings).toHaveBeenCalled();

  pickers.cameraAllowed = true;
  pickers.photo = PHOTO;
  await press('Tirar foto');
  await screen.findByText('Foto anexada');
  await press('Enviar leitura');
  expect(await arrivedFile()).toContain('1224x1632');
  expect([...disk.files.keys()].join()).not.toContain('/cache/');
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

test('a reading and its photo survive the app being closed under the camera', async () => {
  Object.assign(pickers, { photo: PHOTO, closesApp: true });
  openApp('/self-reading', await world('customer'));
  await type('Leitura do medidor', '10720');
  await press('Tirar foto');
  await cached('picking');

  restartApp('/self-reading');
  expect(await screen.findByText('Foto anexada')).toBeOnTheScreen();
  expect(screen.getByText('220 kWh')).toBeOnTheScreen();
});

test('a Pix on the day of the cut needs its hour, and Home then shows the request under way', async () => {
  const cut = { reason: 'debt', at: new Date() };
  const ana = await world('customer', {
    unit: { supplyStatus: 'cut', cut },
    billing: { unpaid: 2 },
  });
  openApp('/payment-notice', ana);
  await type('Telefone de contato', '41999990000');
  pickers.photo = PHOTO;
  await press('Tirar foto');
  await screen.findByText('Foto anexada');
  await press('Enviar comprovante');
  expect(await screen.findByText('Escolha uma das opções.')).toBeOnTheScreen();

  await press(/^Antes d/);
  await screen.findByText(/o prazo é de 4 h/);
  await press('Enviar comprovante');
  await screen.findByText('Recebemos seu pedido');
  await press('Início');
  expect(await screen.findByText('Comprovante enviado')).toBeOnTheScreen();
});

test("a reading's draft stays with its unit", async () => {
  const ana = await world('customer');
  const shop = await world('unitOf', ana);
  await world('link', ana, shop.unit);
  openApp(`/self-reading?unit=${shop.unit.id}`, ana);
  await type('Leitura do medidor', '10.777');
  await cached('10.777');

  restartApp(`/self-reading?unit=${ana.unit.id}`);
  expect(await screen.findByLabelText('Leitura do medidor')).toHaveDisplayValue('');
  restartApp(`/self-reading?unit=${shop.unit.id}`);
  expect(await screen.findByLabelText('Leitura do medidor')).toHaveDisplayValue('10.777');
});

test('a hazard that is restored from its draft shows the guidance again', async () => {
  openApp('/report-outage', await world('customer'));
  await press('Fio caído no chão');
  await cached('hazard');

  restartApp('/report-outage');
  expect(await screen.findByText('Fique a pelo menos 10 metros')).toBeOnTheScreen();
});

test('a customer who leaves hears how the request ended, and its draft makes one protocol', async () => {
  const numbers = [];
  let arrive;
  intercept(/\/ombudsman/, async (pass) => {
    const answer = await pass();
    numbers.push((await answer.json()).protocol.number);
    if (await new Promise((resolve) => (arrive = resolve))) return answer;
    throw new TypeError('Network request failed');
  });
  async function sendAndLeave({ answered }) {
    const count = numbers.length;
    await press('Enviar à Ouvidoria');
    await waitFor(() => expect(numbers).toHaveLength(count + 1));
    await press('Protocolos');
    await screen.findByText(/2027 \d{4} \d{4}/);
    arrive(answered);
  }
  openApp('/ombudsman', await world('account'));
  await type('Assunto', 'Poste torto');
  await type('Mensagem', 'Em frente ao número 10.');
  await sendAndLeave({ answered: false });
  expect(await screen.findByText(/^Seu pedido não foi confirmado/)).toBeOnTheScreen();
  await cached('request-id');

  restartApp('/ombudsman');
  await sendAndLeave({ answered: true });
  const reread = jest.fn((pass) => pass());
  intercept(/\/protocols/, reread);
  expect(await screen.findByText(/^Recebemos seu pedido: protocolo/)).toBeOnTheScreen();
  expect(reread).toHaveBeenCalled();
  expect(numbers[1]).toBe(numbers[0]);
});

test('a report that is changed after a lost answer still goes through', async () => {
  openApp('/report-outage', await world('customer'));
  const stop = intercept(/outage-reports$/, (pass) =>
    pass().then(() => Promise.reject(new TypeError('Lost'))),
  );
  await press('Enviar aviso');
  await screen.findByText('Tentar de novo');
  stop();
  await type('Observação (opcional)', 'Ouvi um estouro');
  await press('Tentar de novo');
  expect(await screen.findByText(/^2027 \d{4} \d{4}$/)).toBeOnTheScreen();
});

test('contact data that was being typed is there after a restart', async () => {
  openApp('/contact', await world('account'));
  await type('Telefone fixo (opcional)', '4133334444');
  await cached('3333-4444');
  restartApp('/contact');
  expect(await screen.findByLabelText('Telefone fixo (opcional)')).toHaveDisplayValue(
    '(41) 3333-4444',
  );
});

test('a write ends even if the reads that follow it hang', async () => {
  const ana = await world('account');
  openApp('/units/link', ana);
  await type('Número da unidade', (await world('unitOf', ana)).unit.id);
  await type('CPF ou CNPJ do titular', ana.taxId);
  intercept(/\/home$/, neverAnswer);
  fireEvent.press(screen.getByRole('button', { name: 'Vincular unidade' }));
  expect(await screen.findByText('Unidade vinculada')).toBeOnTheScreen();
});

test('only an open protocol is watched closely, not a closed one or a unit that is not cut', async () => {
  const { token, samples } = await world('customerWithEverything');
  const setInterval = jest.spyOn(timeoutManager, 'setInterval');
  const clearInterval = jest.spyOn(timeoutManager, 'clearInterval');
  function fastPolls() {
    const cleared = clearInterval.mock.calls.flat();
    return setInterval.mock.calls.filter(
      ([, everyMs], call) =>
        everyMs < MINUTE_MS && !cleared.includes(setInterval.mock.results[call].value),
    ).length;
  }
  openApp('/reconnection', { token });
  await screen.findByText(/não está cortada/);
  expect(fastPolls()).toBe(0);

  restartApp(`/protocols/${samples.protocols}`);
  await screen.findByText('Copiar número');
  expect(fastPolls()).toBe(1);

  await world('utility/office/moveProtocol', samples.protocols, 'rejected', 'O defeito é interno.');
  await world('drain');
  restartApp(`/protocols/${samples.protocols}`);
  await screen.findByText('O defeito é interno.');
  expect(fastPolls()).toBe(0);
});
