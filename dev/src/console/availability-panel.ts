import { html } from '@remix-run/html-template';
import * as v from 'valibot';

import { AVAILABILITIES } from '../utility/start-utility';
import { action, type Panel } from './panel';

export const availabilityPanel: Panel = {
  id: 'utility',
  title: "The utility's systems",

  render: ({ utility }) => html`
    <p>
      They are <b>${utility.availability}</b>. When slow, they act at once and answer after 12 s.
    </p>
    ${AVAILABILITIES.map((mode) => action('/availability', mode, { mode }))}
    ${action('/reset', 'Reset the demo to today')}
  `,

  controls(add) {
    add(
      '/availability',
      v.object({ mode: v.picklist(AVAILABILITIES) }),
      ({ mode }, { utility }) => {
        utility.availability = mode;
        return { mode };
      },
    );
  },
};
