import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { router } from 'expo-router';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';

import { useReportOutage } from '../../api/outages';
import { useOnline } from '../../device/connection';
import { Button } from '../../ui/button';
import { SubmitButton } from '../../ui/form/submit-button';
import { OtherChannels } from '../outages/other-channels';

interface StillWithoutPowerProps {
  shutdownId: string;
  unit: HomeUnit | undefined;
}

function ReportAgain({ shutdownId, unitId }: { shutdownId: string; unitId: string }): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const report = useReportOutage(unitId);
  return (
    <>
      <SubmitButton
        icon={ZapOff}
        label={t`I still have no power`}
        mutation={report}
        onPress={() => report.mutate({ kind: 'house', shutdownId })}
      />
      {(!online || report.isError) && <OtherChannels unitId={unitId} />}
    </>
  );
}

/** One tap reports the affected unit again. With none, or one that is cut, the form takes over. */
export function StillWithoutPower({ shutdownId, unit }: StillWithoutPowerProps): ReactNode {
  const { t } = useLingui();
  if (unit && !unit.cut) return <ReportAgain shutdownId={shutdownId} unitId={unit.id} />;
  return (
    <Button
      variant="tinted"
      icon={ZapOff}
      label={t`I still have no power`}
      onPress={() => router.push('/report-outage')}
    />
  );
}
