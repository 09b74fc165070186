import { formatProtocolNumber } from '@minha-luz/core/formats/ids';
import { formatMoney } from '@minha-luz/core/formats/numbers';
import { formatDay } from '@minha-luz/core/time/days';

import { type Phrasebook, sentences, type ShutdownTerms } from './phrasebook';

const PROTOCOL_TITLES = {
  open: 'Seu pedido foi reaberto',
  in_progress: 'Estamos cuidando do seu pedido',
  done: 'Seu pedido foi atendido',
  rejected: 'Seu pedido não foi aceito',
};

const where = ({ unitId, areas, city }: ShutdownTerms): string =>
  unitId ? `Unidade ${unitId}, região: ${areas}.` : `${city}, região: ${areas}.`;

const forecast = ({ restoreAt }: ShutdownTerms): string =>
  restoreAt ? `Previsão de retorno: ${restoreAt}.` : 'Ainda sem previsão de retorno.';

const fullStory = (terms: ShutdownTerms): string =>
  sentences(where(terms), terms.cause && `Causa: ${terms.cause}.`, forecast(terms));

export const portuguese: Phrasebook = {
  andOthers: (count) => `e mais ${count}`,
  shutdown: {
    nearby: ({ city, areas }) => ({
      title: `Falta de energia em ${city}`,
      body: `Região: ${areas}. Até agora, sua unidade não está entre as afetadas.`,
    }),
    outage: (terms) => ({
      title: 'Falta de energia na sua unidade',
      body: fullStory(terms),
    }),
    cause: (terms) => ({
      title: 'Já sabemos por que faltou luz',
      body: fullStory(terms),
    }),
    estimate: (terms) => ({
      title: 'A previsão mudou',
      body: sentences(forecast(terms), where(terms)),
    }),
    restored: (terms) => ({
      title: 'A luz voltou',
      body: sentences(where(terms), terms.unitId && 'Se você continua sem luz, avise a gente.'),
    }),
    scheduled: (terms) => ({
      title: 'Vamos desligar a energia para manutenção',
      body: sentences(`Início: ${terms.start}.`, terms.end && `Fim: ${terms.end}.`, where(terms)),
    }),
    cancelled: (terms) => ({
      title: 'A manutenção foi cancelada',
      body: sentences(`A energia não será mais desligada em ${terms.start}.`, where(terms)),
    }),
  },
  overdue: ({ amountCents, dueDate }, unitId) => ({
    title: 'Lembrete de conta em atraso',
    body: sentences(
      `A conta de ${formatMoney(amountCents)} da unidade ${unitId} venceu em ${formatDay(dueDate)}.`,
      'Se já pagou, desconsidere.',
    ),
  }),
  cutNotice: ({ unitId, cutDate }) => ({
    title: 'Aviso de corte',
    body: sentences(
      `A luz da unidade ${unitId} pode ser cortada a partir de ${formatDay(cutDate)}.`,
      'Pague as contas vencidas para evitar.',
    ),
  }),
  protocol: ({ protocolNumber, status }) => ({
    title: PROTOCOL_TITLES[status],
    body: `Veja os detalhes no protocolo ${formatProtocolNumber(protocolNumber)}.`,
  }),
};
