import {
  getReadingTerms,
  type ReadingTerms,
  submitReading,
} from '@minha-luz/core/api/self-reading';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './use-api-query';
import { type SubmissionTo, useSubmission } from './use-submission';

export function useReadingTerms(id: string): UseQueryResult<ReadingTerms> {
  return useApiQuery(getReadingTerms, { params: { id } }, { offline: true });
}

export function useSubmitReading(id: string): SubmissionTo<typeof submitReading> {
  return useSubmission((call, body) => call(submitReading, { params: { id }, body }));
}
