import { generatePixPayload } from '@brazilian-utils/brazilian-utils/generate-pix-payload';
import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils/get-pix-payload-info';
import { checkPaymentCode } from '@minha-luz/core/api/bill-check';
import { barsFromLine, paymentLineGroups } from '@minha-luz/core/formats/payment-code';
import { HOUR_MS } from '@minha-luz/core/time/days';
import { bankSlipLine } from '@minha-luz/dev/demo/payment-codes';
import { expect, test } from 'vitest';

import { TEST_START } from '../support/clock';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { ledger, office } = world.utility;

const check = ({ call }, code) => call(checkPaymentCode, { body: { code } });

test.each(['utility', 'bankSlip'])(
  "a %s code of any of one's units is known in every form",
  async (code) => {
    const ana = await world.customer();
    const { unit, bills } = world.unitOf(ana, { billing: { code } });
    await world.link(ana, unit, { role: 'relative' });
    const { id, barcode, pixCode } = bills[0];
    for (const typed of [
      barcode,
      barsFromLine(barcode),
      paymentLineGroups(barcode).join('\n'),
      ` ${pixCode.slice(0, 70)}\r\n${pixCode.slice(70)}\n`,
    ]) {
      expect(await check(ana, typed)).toMatchObject({
        verdict: 'yours',
        bill: { id, status: 'open' },
      });
    }
  },
);

test('a customer learns that the bill is paid already', async () => {
  const ana = await world.customer();
  office.payBill(ana.bills[0].id);
  await world.drain();
  expect(await check(ana, ana.bills[0].barcode)).toMatchObject({
    verdict: 'yours',
    bill: { status: 'paid', payment: { paidDate: '2027-01-07' } },
  });
});

test('a Pix code that copies all but the key is unknown, and leads to the bill it imitates', async () => {
  const ana = await world.customer({ billing: { unpaid: 2 } });
  const { id, pixCode, amountCents } = ana.bills[0];
  const fake = generatePixPayload({ ...getPixPayloadInfo(pixCode), key: 'golpe@example.com' });
  expect(await check(ana, fake)).toMatchObject({
    verdict: 'unknown',
    contents: { amountCents, payeeName: 'PINHAO ENERGIA', pixKey: 'golpe@example.com' },
    realBill: { id },
  });
});

test('a slip with right check digits is still unknown, and leads to the oldest debt', async () => {
  const ana = await world.customer({ billing: { unpaid: 2 } });
  expect(await check(ana, bankSlipLine({ ...ana.bills[0], amountCents: 9990 }))).toMatchObject({
    verdict: 'unknown',
    contents: { kind: 'bankSlip', amountCents: 9990, bankCode: '999' },
    realBill: { id: ana.bills[1].id },
  });
});

test("another customer's real code gets the very answer that it would if it were fake", async () => {
  const [ana, bia] = [await world.customer({ billing: { unpaid: 0 } }), await world.customer()];
  const whileReal = await check(ana, bia.bills[0].barcode);
  ledger.remove('bill', bia.bills[0].id);
  await world.drain();
  expect(whileReal).toMatchObject({ verdict: 'unknown', realBill: null });
  expect(await check(ana, bia.bills[0].barcode)).toEqual(whileReal);
});

test("the last holder's bill is not the new holder's", async () => {
  const [ana, bia] = [await world.customer(), await world.account()];
  await world.link(bia, office.changeHolder(ana.unit.id, { ...ana.unit.holder, taxId: bia.taxId }));
  expect(await check(bia, ana.bills[0].barcode)).toMatchObject({
    verdict: 'unknown',
    realBill: null,
  });
});

test('a wrong digit, a missing one and plain words are all mistyped', async () => {
  const ana = await world.customer();
  const { barcode, pixCode } = ana.bills[0];
  for (const typed of [
    barcode.replace('9999', '9989'),
    barcode.slice(0, 46),
    pixCode.slice(0, -1),
    "conta d'água\0",
  ]) {
    expect(await check(ana, typed)).toEqual({ verdict: 'invalid' });
  }
});

test('the answer says how old it is when the utility has been silent', async () => {
  const ana = await world.customer();
  world.clock.advance(HOUR_MS);
  expect(await check(ana, ana.bills[0].barcode)).toMatchObject({ outdatedSince: TEST_START });
});
