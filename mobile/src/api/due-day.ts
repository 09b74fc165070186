import { changeDueDay, type DueDayTerms, getDueDayTerms } from '@minha-luz/core/api/due-day';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './use-api-query';
import { type Attempt, isUnanswered, type SubmissionTo, useSubmission } from './use-submission';

export type ChangeDueDay = SubmissionTo<typeof changeDueDay>;

export function useChangeDueDay(id: string): ChangeDueDay {
  return useSubmission((call, body) => call(changeDueDay, { params: { id }, body }));
}

export function useDueDayTerms(id: string, change: Attempt): UseQueryResult<DueDayTerms> {
  const enabled = !isUnanswered(change);
  return useApiQuery(getDueDayTerms, { params: { id } }, { offline: true, enabled });
}
