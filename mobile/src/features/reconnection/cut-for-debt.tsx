import { useLingui } from '@lingui/react/macro';
import { cutForSafety, type ReconnectionTerms } from '@minha-luz/core/api/reconnection';
import { cutRefusal } from '@minha-luz/core/rules/reconnection';
import { router } from 'expo-router';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';

import { useReconnectionTerms, type WayBack } from '../../api/reconnection';
import type { Attempt } from '../../api/use-submission';
import { useProfile } from '../../runtime/runtime';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { UnderWay } from './under-way';
import { CallButton } from '../../ui/call-button';

function NotCut(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={PlugZap}
      title={t`This unit is not cut`}
      detail={t`Reconnection is for a supply that was cut for unpaid bills. If you have no power, report an outage.`}
    >
      <Button
        variant="tinted"
        label={t`Report outage`}
        onPress={() => router.push('/report-outage')}
      />
    </EmptyState>
  );
}

function CutForSafety(): ReactNode {
  const { t } = useLingui();
  const { service } = useProfile().phones;
  return (
    <EmptyState
      icon={Wrench}
      tone="warning"
      title={t`The power was cut for safety`}
      detail={t`A payment does not bring it back. Have an electrician repair the installation, and then call us. Never reconnect it yourself.`}
    >
      <CallButton phone={service} />
    </EmptyState>
  );
}

interface CutForDebtProps {
  unitId: string;
  type: WayBack;
  request: Attempt;
  children: (terms: ReconnectionTerms) => ReactNode;
}

/** Shows a request's form if the unit is cut for debt and has no such request open, or says why not. */
export function CutForDebt({ unitId, type, request, children }: CutForDebtProps): ReactNode {
  function renderTerms(terms: ReconnectionTerms): ReactNode {
    const refusal = cutRefusal(terms.unit);
    if (refusal) return cutForSafety.matches(refusal) ? <CutForSafety /> : <NotCut />;
    const open = terms[type];
    return open ? <UnderWay type={type} protocol={open} /> : children(terms);
  }
  return <Loaded query={useReconnectionTerms(unitId, request)}>{renderTerms}</Loaded>;
}
