import { html, type SafeHtml } from '@remix-run/html-template';
import type * as v from 'valibot';

import type { Stack } from '../stack';

/** Declares `POST /control/PATH`, which takes JSON from a script or a form from the page. */
export type AddControl = <Input>(
  path: string,
  input: v.GenericSchema<unknown, Input>,
  act: (input: Input, stack: Stack) => object | Promise<object>,
) => void;

/** One part of the console: what it shows, and the controls that its forms post to. */
export interface Panel {
  id: string;
  title: string;
  render: (stack: Stack) => SafeHtml;
  controls?: (add: AddControl) => void;
}

/** A one-button form for a control. */
export function action(path: string, label: string, fields: Record<string, string> = {}): SafeHtml {
  const hidden = Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return html`<form method="post" action="/control${path}">
    ${hidden}<button>${label}</button>
  </form>`;
}
