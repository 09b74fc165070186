import { writeToOmbudsman } from '@minha-luz/core/api/ombudsman';

import { type SubmissionTo, useSubmission } from './use-submission';

export function useWriteToOmbudsman(): SubmissionTo<typeof writeToOmbudsman> {
  return useSubmission((call, body) => call(writeToOmbudsman, { body }));
}
