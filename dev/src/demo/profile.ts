import { fileURLToPath } from 'node:url';

export const DEMO_PROFILE_FILE = fileURLToPath(
  new URL('../../../profiles/pinhao.json', import.meta.url),
);

export const CURITIBA = '4106902';
export const LONDRINA = '4113700';
export const MARINGA = '4115200';
export const CASCAVEL = '4104808';
export const PONTA_GROSSA = '4119905';
