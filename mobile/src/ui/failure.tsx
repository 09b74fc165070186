import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { holderOnly, linkNotConfirmed } from '@minha-luz/core/api/access';
import { refusedByUtility, requestInProgress, requestLost } from '@minha-luz/core/api/protocols';
import {
  invalidInput,
  notFound,
  overloaded,
  rateLimited,
  tooLarge,
  utilityUnavailable,
} from '@minha-luz/core/api/refusals';
import { formatProtocolNumber } from '@minha-luz/core/formats/ids';
import { Refusal } from '@minha-luz/core/http/refusal';
import { screenOfProtocol } from '@minha-luz/core/rules/protocol-screen';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { isValiError } from 'valibot';

import { NoAnswer } from '../api/client';
import { Banner } from './banner';

/** Words the refusals that are particular to a screen, and leaves the rest undefined. */
export type WordFailure = (error: unknown) => string | undefined;

/** Words the failures that any call may end in. */
export function useFailureText(): (error: unknown) => string {
  const { t } = useLingui();
  return (error) => {
    if (rateLimited.matches(error)) {
      const minutes = Math.ceil(error.data.retryAfterSeconds / 60);
      return t`Too many attempts. Try again in ${plural(minutes, { one: '# minute', other: '# minutes' })}.`;
    }
    if (requestInProgress.matches(error)) {
      const number = formatProtocolNumber(error.data.protocolNumber);
      return t`There is already a request for this: protocol ${number}.`;
    }
    if (refusedByUtility.matches(error))
      return error.data.reason ?? t`The utility refused this request.`;
    if (error instanceof NoAnswer)
      return t`The server did not answer. Check your connection and try again.`;

    const ourFault = t`Something went wrong on our side. Try again in a moment.`;
    if (isValiError(error)) return ourFault;
    if (!(error instanceof Refusal))
      return t`This did not work on this device. Check that it has free space and lets the app store data.`;

    const texts = {
      [utilityUnavailable.code]: t`The utility's systems are taking too long. Try again in a moment.`,
      [overloaded.code]: t`Many people are using the app right now. Try again in a moment.`,
      [requestLost.code]: t`The request did not reach the utility. Please send it again.`,
      [holderOnly.code]: t`Only the unit's holder can do this.`,
      [linkNotConfirmed.code]: t`First confirm that you are the unit's holder.`,
      [notFound.code]: t`We could not find this.`,
      [tooLarge.code]: t`This is too large to send.`,
      [invalidInput.code]: t`Something here is not valid. Check it and try again.`,
    };
    return texts[error.code] ?? ourFault;
  };
}

/** Why an action failed. It shows nothing while there is no error. */
export function Failure({ error, word }: { error: unknown; word?: WordFailure }): ReactNode {
  const failureText = useFailureText();
  if (!error) return null;
  const openProtocol = requestInProgress.matches(error)
    ? () => router.push(screenOfProtocol(error.data.protocolNumber))
    : undefined;
  return (
    <Banner
      tone="danger"
      announced
      title={word?.(error) ?? failureText(error)}
      onPress={openProtocol}
    />
  );
}
