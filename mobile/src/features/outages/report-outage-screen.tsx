import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { OutageReport, UnlinkedOutageReport } from '@minha-luz/core/api/outages';
import { activeShutdown } from '@minha-luz/core/rules/shutdowns';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import type * as v from 'valibot';

import { DraftUnit, TYPED_UNIT } from '../../api/drafts';
import { useHome } from '../../api/home';
import { useReportOutage, useReportUnlinkedOutage } from '../../api/outages';
import { isStuck } from '../../api/setbacks';
import { useOnline } from '../../device/connection';
import { Button } from '../../ui/button';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useDraftForm } from '../../ui/form/use-draft-form';
import { Unloaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useLasting } from '../../ui/use-lasting';
import { NoPowerCard } from '../home/supply-cards';
import { KnownOutage } from '../shutdowns/known-outage';
import { UnitScreen } from '../units/unit-screen';
import { EmergencyCard } from './emergency-card';
import { OtherChannels } from './other-channels';
import { ReportFields } from './report-fields';

/** How long someone in the dark waits for their units before being asked for the number instead. */
const PATIENCE_MS = 4000;

const BLANK: v.InferInput<typeof OutageReport> = { kind: 'house', note: '' };

function LinkedReport({ unit }: { unit: HomeUnit }): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const report = useReportOutage(unit.id);
  const form = useDraftForm(OutageReport, BLANK);
  const shutdownId = activeShutdown(unit)?.id;
  const send = form.handleSubmit((fields) => report.mutate({ ...fields, shutdownId }));
  return (
    <FormProvider {...form}>
      {!online && <OtherChannels unitId={unit.id} />}
      {unit.cut ? <NoPowerCard unit={unit} /> : <KnownOutage unit={unit} />}
      <ReportFields />
      <SubmitButton label={t`Send report`} mutation={report} onPress={send} />
      {online && report.isError && <OtherChannels unitId={unit.id} />}
    </FormProvider>
  );
}

interface UnlinkedReportProps {
  /** The server has already failed to answer. */
  struggling?: boolean;
  /** Given once the account's units turn out to be there after all. */
  onUseLinked?: () => void;
}

/** Linking needs the utility, which a storm may have taken down. Reporting does not. */
function UnlinkedReport({ struggling = false, onUseLinked }: UnlinkedReportProps): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const report = useReportUnlinkedOutage();
  const form = useDraftForm(UnlinkedOutageReport, { ...BLANK, unitId: '', taxId: '' });
  const send = form.handleSubmit((fields) => report.mutate(fields));
  return (
    <FormProvider {...form}>
      {(struggling || !online || report.isError) && <OtherChannels unitId={form.watch('unitId')} />}
      {onUseLinked ? (
        <Button label={t`Use my linked unit`} onPress={onUseLinked} />
      ) : (
        <Text colour="muted">{t`You can report without linking the unit. Its number is on the bill.`}</Text>
      )}
      <TextField control={form.control} name="unitId" kind="integer" label={t`Unit number`} />
      <TextField control={form.control} name="taxId" kind="taxId" label={t`Holder's CPF or CNPJ`} />
      <ReportFields />
      <SubmitButton label={t`Send report`} mutation={report} onPress={send} />
    </FormProvider>
  );
}

export function ReportOutageScreen(): ReactNode {
  const { t } = useLingui();
  const home = useHome();
  const title = t`Report outage`;
  const { by } = useLocalSearchParams<{ by?: string }>();
  const slow = useLasting(!home.data, PATIENCE_MS);
  // It stays so when the units arrive at last, which must not take away a half-typed form.
  const [gaveUp, setGaveUp] = useState(false);
  if (!gaveUp && !home.data && (slow || isStuck(home))) setGaveUp(true);

  if (by === 'number') {
    return (
      <Screen title={title}>
        <DraftUnit value={TYPED_UNIT}>
          <UnlinkedReport struggling={gaveUp} />
        </DraftUnit>
      </Screen>
    );
  }
  if (gaveUp) {
    const linked = Boolean(home.data?.units.length);
    return (
      <Screen title={title}>
        <UnlinkedReport
          struggling={gaveUp}
          onUseLinked={linked ? () => setGaveUp(false) : undefined}
        />
      </Screen>
    );
  }
  if (!home.data) {
    return (
      <Screen title={title}>
        <EmergencyCard />
        <Unloaded query={home} />
      </Screen>
    );
  }
  return (
    <UnitScreen title={title} withoutUnit={<UnlinkedReport />}>
      {(unit) => (
        // One draft for all units: correcting the unit must not turn a fallen wire into an outage.
        <DraftUnit value={null}>
          <LinkedReport unit={unit} />
        </DraftUnit>
      )}
    </UnitScreen>
  );
}
