import {
  type OutageReport,
  reportOutage,
  reportUnlinkedOutage,
  type UnlinkedOutageReport,
} from '@minha-luz/core/api/outages';
import type * as v from 'valibot';

import { type Submission, useSubmission } from './use-submission';

type Report = v.InferInput<typeof OutageReport> & { shutdownId?: string };

export function useReportOutage(unitId: string): Submission<Report> {
  return useSubmission((call, body) => call(reportOutage, { params: { id: unitId }, body }));
}

export function useReportUnlinkedOutage(): Submission<v.InferInput<typeof UnlinkedOutageReport>> {
  return useSubmission((call, body) => call(reportUnlinkedOutage, { body }));
}
