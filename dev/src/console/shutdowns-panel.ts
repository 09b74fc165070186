import { html } from '@remix-run/html-template';

import type { Panel } from './panel';

export const shutdownsPanel: Panel = {
  id: 'shutdowns',
  title: 'Shutdowns',
  render: () => html`Not built yet.`,
};
