import type { PushMessage } from '@minha-luz/core/api/notices';

import type { MessageHandler, PushGateway } from '../../mobile/src/push/push-gateway';

interface LocalGateway extends PushGateway {
  raise: MessageHandler;
}

/** Needs no server: the app schedules a local notification from whatever payload is raised. */
export function createLocalGateway(): LocalGateway {
  const handlers = new Set<MessageHandler>();
  return {
    register: () => Promise.resolve(),
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async raise(message) {
      for (const handle of handlers) await handle(message);
    },
  };
}

export function sampleOutage(): PushMessage {
  const createdAt = new Date().toISOString();
  return {
    notification: {
      title: 'Falta de energia na sua unidade',
      body: 'Unidade 123456, região: Centro. Ainda sem previsão de retorno.',
    },
    data: {
      type: 'outage',
      unitId: '123456',
      elsewhere: false,
      id: `sample/${createdAt}`,
      tag: 'sample',
      createdAt,
    },
  };
}
