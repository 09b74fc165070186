import { addDays, addMs, DAY_MS } from '@minha-luz/core/time/days';
import type { Unit } from '@minha-luz/core/utility/records';
import { hashPassword } from '@minha-luz/server/features/accounts/passwords';

import type { Stack } from '../stack';
import type { Billing } from './make-bills';
import { addAccount, addLink, addUnit } from './populate';
import { CASCAVEL, CURITIBA, LONDRINA, MARINGA, PONTA_GROSSA } from './profile';

export const DEMO_PASSWORD = 'minha-luz-demo';

export const DEMO_SIGN_INS = {
  'demo@example.com': 'unit 123456 with an overdue bill, and unit 234567, which is cut',
  'novo@example.com': 'no units yet; can link 123456 with CPF 123.456.789-09',
  'imoveis@example.com': '40 units in mixed states',
};

const RESIDENT = {
  name: 'Maria Aparecida dos Santos',
  taxId: '12345678909',
  email: 'demo@example.com',
  mobile: '41999990000',
  landline: null,
};

const LANDLORD = {
  name: 'Imobiliária Gralha Azul Ltda.',
  taxId: '12ABC34501DE35',
  email: 'imoveis@example.com',
  mobile: null,
  landline: '4133330000',
};

const CITIES = [CURITIBA, LONDRINA, CURITIBA, MARINGA, CASCAVEL, PONTA_GROSSA];
const STREETS = [
  'Av. Brasil',
  'R. Paraná',
  'Av. Sete de Setembro',
  'R. Santos Dumont',
  'R. Tiradentes',
  'Av. Rio Branco',
  'R. das Palmeiras',
];

interface Situation {
  unit?: Partial<Unit>;
  billing: Billing;
}

function cutForDebt({ server: { ctx } }: Stack): Situation {
  const cut = { reason: 'debt', at: addMs(ctx.now(), -DAY_MS).toISOString() } as const;
  return {
    unit: { supplyStatus: 'cut', cut, cutNoticeDate: addDays(ctx.today(), -2) },
    billing: { unpaid: 1, withoutOpenBill: true, code: 'bankSlip' },
  };
}

async function seedResident(stack: Stack, passwordHash: string): Promise<void> {
  const { ctx } = stack.server;
  const { email, taxId, mobile } = RESIDENT;
  const account = await addAccount(ctx, { email, taxId, mobile, passwordHash });
  await addAccount(ctx, { email: 'novo@example.com', taxId, passwordHash });

  const home = addUnit(stack.utility, { id: '123456', holder: RESIDENT }, { unpaid: 2 });
  await addLink(ctx, account, home.unit, { nickname: 'Casa' });

  const { unit, billing } = cutForDebt(stack);
  const address = 'R. Mateus Leme, 2150';
  const shop = addUnit(
    stack.utility,
    { ...unit, id: '234567', holder: RESIDENT, address },
    billing,
  );
  await addLink(ctx, account, shop.unit, { nickname: 'Ateliê' });
}

async function seedLandlord(stack: Stack, passwordHash: string): Promise<void> {
  const { ctx } = stack.server;
  const account = await addAccount(ctx, {
    email: LANDLORD.email,
    taxId: LANDLORD.taxId,
    passwordHash,
  });
  const safetyCut = { reason: 'safety', at: ctx.now().toISOString() } as const;
  const situations: Record<number, Situation> = {
    3: { billing: { code: 'directDebit' } },
    4: { billing: { hasOfficialPdf: true } },
    7: { billing: { unpaid: 2 } },
    12: cutForDebt(stack),
    18: { unit: { cutNoticeDate: addDays(ctx.today(), 9) }, billing: { unpaid: 3 } },
    23: { unit: { supplyStatus: 'cut', cut: safetyCut }, billing: { unpaid: 0 } },
    29: { unit: { zone: 'rural' }, billing: { unpaid: 2 } },
  };

  for (let number = 1; number <= 40; number++) {
    const situation = situations[number] ?? { billing: { unpaid: number % 2 } };
    const fields = {
      id: String(300_000 + number),
      holder: LANDLORD,
      address: `${STREETS[number % STREETS.length] ?? ''}, ${100 + number * 37}`,
      municipalityId: CITIES[number % CITIES.length] ?? CURITIBA,
      dueDay: 5 + (number % 5) * 5,
      ...situation.unit,
    };
    const kwh = Array.from(
      { length: 13 },
      (_, age) => 90 + number * 6 + ((number + age * 29) % 47),
    );
    await addLink(ctx, account, addUnit(stack.utility, fields, { kwh, ...situation.billing }).unit);
  }
}

export async function seedCustomers(stack: Stack): Promise<void> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  await seedResident(stack, passwordHash);
  await seedLandlord(stack, passwordHash);
}
