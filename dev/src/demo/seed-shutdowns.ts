import { addDays, addMs, MINUTE_MS } from '@minha-luz/core/time/days';
import { instantOf } from '@minha-luz/core/time/wall-clock';

import type { Stack } from '../stack';
import type { NewShutdown } from '../utility/grid';
import { CASCAVEL, CURITIBA, LONDRINA, MARINGA, PONTA_GROSSA } from './profile';

const FOZ_DO_IGUACU = '4108304';
const GUARAPUAVA = '4109401';
const PARANAGUA = '4118204';

type Place = Pick<NewShutdown, 'municipalityId' | 'areas' | 'cause' | 'unitsOut'>;

function place(municipalityId: string, areas: string, unitsOut: number, cause?: string): Place {
  return { municipalityId, areas: areas.split(', '), unitsOut, cause: cause ?? null };
}

/** One at each stage of a repair. */
function seedEmergencies({ utility: { grid }, server: { ctx } }: Stack): void {
  const at = (minutes: number): string => addMs(ctx.now(), minutes * MINUTE_MS).toISOString();
  const about = (minutes: number): string => at(minutes - (ctx.now().getUTCMinutes() % 15));
  const open = (where: Place, progress: Partial<NewShutdown>, unitIds?: string[]): void => {
    grid.open({ kind: 'emergency', ...where, ...progress }, unitIds);
  };
  const onTheWay = {
    start: at(-50),
    crewDispatchedAt: at(-20),
    estimate: { restoreAt: about(240), updatedAt: at(-20), previousRestoreAt: null },
  };
  const onSite = {
    start: at(-95),
    crewDispatchedAt: at(-77),
    crewArrivedAt: at(-49),
    estimate: { restoreAt: about(180), updatedAt: at(-4), previousRestoreAt: about(135) },
  };
  const restored = { ...onSite, status: 'restored', end: at(-15), estimate: null } as const;

  open(place(LONDRINA, 'Centro, Vila Brasil', 1284, 'Árvore sobre a rede'), onSite, ['300001']);
  open(place(CURITIBA, 'Boqueirão, Hauer', 412, 'Veículo atingiu um poste'), onTheWay);
  open(place(CURITIBA, 'Santa Felicidade', 37), { start: at(-8) });
  open(place(GUARAPUAVA, 'Entre Rios, Palmeirinha', 10_630, 'Vendaval'), onTheWay);
  open(place(CASCAVEL, 'Cancelli, Country', 268, 'Descarga atmosférica'), onSite);
  open(place(PARANAGUA, 'Ilha dos Valadares', 64), { start: at(-25) });
  open(place(MARINGA, 'Zona 7', 530, 'Defeito em transformador'), restored, ['300003']);
}

function seedScheduled({ utility: { grid }, server: { ctx } }: Stack): void {
  const plan = (where: Place, days: number, hours: string, unitIds?: string[]): string => {
    const day = addDays(ctx.today(), days);
    const [start, end] = hours
      .split('-')
      .map((time) => instantOf({ day, time }, ctx.profile.timeZone).toISOString());
    return grid.open({ kind: 'scheduled', ...where, start, end }, unitIds).id;
  };

  plan(place(CURITIBA, 'Água Verde, Portão', 860, 'Troca de postes'), 1, '08:00-12:00');
  plan(place(CURITIBA, 'Cajuru', 215, 'Poda de árvores'), 5, '13:00-17:30');
  plan(place(LONDRINA, 'Gleba Palhano', 1120, 'Ampliação da rede'), 4, '09:00-15:00');
  plan(place(CASCAVEL, 'Centro', 340, 'Troca de transformador'), 2, '08:30-11:30', ['300004']);
  plan(place(PONTA_GROSSA, 'Uvaranas, Oficinas', 590, 'Manutenção da rede'), 6, '07:00-13:00');
  plan(place(FOZ_DO_IGUACU, 'Vila Portes', 175, 'Manutenção da rede'), 3, '14:00-18:00');
  grid.move(
    plan(place(MARINGA, 'Jardim Alvorada', 280, 'Poda de árvores'), 2, '09:00-12:00'),
    'cancelled',
  );
}

export function seedShutdowns(stack: Stack): void {
  seedEmergencies(stack);
  seedScheduled(stack);
}
