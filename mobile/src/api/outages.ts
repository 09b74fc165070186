import {
  type OutageReport,
  reportOutage,
  reportUnlinkedOutage,
  type UnlinkedOutageReport,
} from '@minha-luz/core/api/outages';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import type * as v from 'valibot';

import { type Submission, useSubmission } from './use-submission';

type Report = v.InferInput<typeof OutageReport> & { shutdownId?: string };

/** Later, the same words may be about a new outage. If they are not, the server joins the two. */
const SAME_REPORT_MS = 15 * MINUTE_MS;

export function useReportOutage(unitId: string): Submission<Report> {
  return useSubmission(
    (call, body) => call(reportOutage, { params: { id: unitId }, body }),
    SAME_REPORT_MS,
  );
}

export function useReportUnlinkedOutage(): Submission<v.InferInput<typeof UnlinkedOutageReport>> {
  return useSubmission((call, body) => call(reportUnlinkedOutage, { body }), SAME_REPORT_MS);
}
