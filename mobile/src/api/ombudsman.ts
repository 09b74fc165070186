import { writeToOmbudsman } from '@minha-luz/core/api/ombudsman';

import { type SubmissionTo, useSubmission } from './use-submission';

export function useWriteToOmbudsman(onSent: () => void): SubmissionTo<typeof writeToOmbudsman> {
  return useSubmission(async (call, body) => {
    const receipt = await call(writeToOmbudsman, { body });
    onSent();
    return receipt;
  });
}
