import * as v from 'valibot';

import { defineRoute } from '../http/route';
import { AppVersion } from '../rules/app-version';

export const getMinimumVersion = defineRoute({
  method: 'GET',
  path: '/app-version',
  summary: 'The oldest version of the app that this server works with',
  public: true,
  response: v.object({ minimumVersion: AppVersion }),
});
