import { defineRoute } from '../http/route';
import { rateLimited } from './refusals';
import { proofRequired } from './sessions';

export const exportData = defineRoute({
  method: 'GET',
  path: '/account/export',
  summary: 'All that is kept about the account (LGPD, art. 18)',
  file: 'application/json',
  refusals: [rateLimited],
});

export const deleteAccount = defineRoute({
  method: 'DELETE',
  path: '/account',
  summary: 'Delete the account. Only the records of its protocols are kept',
  refusals: [proofRequired],
});
