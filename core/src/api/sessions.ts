import { defineRoute } from '../http/route';

export const signOut = defineRoute({
  method: 'DELETE',
  path: '/sessions/current',
  summary: 'End this session',
});
