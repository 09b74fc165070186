import type { Profile } from '@minha-luz/core/profile';
import { html, type SafeHtml } from '@remix-run/html-template';

export const HTML = 'text/html; charset=utf-8';

/** A whole page in the distributor's colours, with no script and nothing more to download. */
export function renderPage(profile: Profile, title: string, content: SafeHtml): string {
  const { light, dark } = profile.colours;
  // prettier-ignore
  const style = html`<style>
:root{color-scheme:light dark;--bg:#F4F6F3;--card:#FFF;--text:#14201B;--muted:#55615C;--danger:#A3231A;--brand:${light.brand};--tint:${light.brandTint}}
@media(prefers-color-scheme:dark){:root{--bg:#0B100E;--card:#171F1B;--text:#EEF3F0;--muted:#A3B0AA;--danger:#FFB4AB;--brand:${dark.brand};--tint:${dark.brandTint}}}
body{margin:0 auto;max-width:44rem;padding:16px;font:1rem/1.45 system-ui,sans-serif;background:var(--bg);color:var(--text);overflow-wrap:anywhere}
header,a{color:var(--brand);font-weight:600}h1{font-size:1.5rem}h2{font-size:1.1rem;margin:0 0 8px}p{margin:8px 0}small{color:var(--muted)}
section{background:var(--card);border-radius:16px;padding:16px;margin:12px 0}.danger{color:var(--danger)}
button,input,select{font:inherit;min-height:48px;max-width:100%;box-sizing:border-box;border-radius:12px;padding:0 12px;border:1px solid var(--muted)}
button{background:var(--brand);color:var(--bg);border:0;font-weight:600;cursor:pointer}
</style>`;
  // prettier-ignore
  return String(html`<!doctype html><html lang="pt-BR"><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${title} · ${profile.name}</title>${style}<header>${profile.name}</header><main><h1>${title}</h1>${content}</main></html>`);
}
