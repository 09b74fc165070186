import { useLingui } from '@lingui/react/macro';
import type { Receipt } from '@minha-luz/core/api/protocols';
import { formatProtocolNumber } from '@minha-luz/core/formats/ids';
import { screenOfProtocol } from '@minha-luz/core/rules/protocol-screen';
import { router, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useRuntime, useSession } from '../runtime/runtime';
import { useFailureText } from './failure';
import { useToast } from './toast';

interface Outcome {
  /** Whether the customer is still on the screen that sent the request. */
  isAwaited: () => boolean;
  showReceipt: (receipt: Receipt) => void;
  showFailure: (error: unknown) => void;
}

/** Tells the customer how a request ended, wherever in the app they are by then. */
export function useOutcome(): Outcome {
  const { t } = useLingui();
  const { sessions } = useRuntime();
  const sender = useRef(useSession());
  const navigation = useNavigation();
  const failureText = useFailureText();
  const toast = useToast();
  const formMounted = useRef(false);
  useEffect(() => {
    formMounted.current = true;
    return () => {
      formMounted.current = false;
    };
  }, []);

  const signedOut = (): boolean => sessions.current.getState() !== sender.current;
  return {
    isAwaited: () => navigation.isFocused(),

    showReceipt({ protocol, repeated }) {
      if (signedOut()) return;
      if (navigation.isFocused()) {
        router.replace(`${screenOfProtocol(protocol.number)}?sent=${repeated ? 'again' : 'now'}`);
      } else {
        const number = formatProtocolNumber(protocol.number);
        toast(t`We have your request: protocol ${number}.`);
      }
    },

    showFailure(error) {
      const shownByForm = formMounted.current && navigation.isFocused();
      if (signedOut() || shownByForm) return;
      const reason = failureText(error);
      toast(t`Your request was not confirmed. ${reason}`);
    },
  };
}
