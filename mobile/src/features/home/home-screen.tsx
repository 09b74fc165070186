import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { Redirect, router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';

import { useHome } from '../../api/home';
import { usePreference, useSession } from '../../runtime/runtime';
import { Button, ButtonRow } from '../../ui/button';
import { Rows } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { ReceivedInvitations } from '../family/received-invitations';
import { NotificationOffer } from '../notices/notification-offer';
import { useCurrentUnit } from '../units/current-unit';
import { VISITING } from '../welcome/visiting';
import { BillCard, OverdueBanner } from './bill-card';
import { BrandBanner, UnitBanner } from './home-banner';
import { LinkPrompt } from './link-prompt';
import { OtherUnitsRow } from './other-units-row';
import { ServiceTiles } from './service-tiles';
import { NoPowerCard, OpenReportRow, PlannedShutdownBanner } from './supply-cards';

function SignInPrompt(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={UserRound}
      title={t`Your bills in one place`}
      detail={t`Sign in to see bills, make requests and get outage alerts.`}
    >
      <ButtonRow>
        <Button label={t`Sign in`} onPress={() => router.push('/sign-in')} />
        <Button
          variant="tinted"
          label={t`Create account`}
          onPress={() => router.push('/create-account')}
        />
      </ButtonRow>
    </EmptyState>
  );
}

function Summary({ unit }: { unit: HomeUnit | undefined }): ReactNode {
  return (
    <>
      {unit && <NoPowerCard unit={unit} />}
      {unit?.openReport && <OpenReportRow protocolNumber={unit.openReport} />}
      <ReceivedInvitations />
      {unit ? (
        <>
          <BillCard unit={unit} />
          <OverdueBanner unit={unit} />
          <PlannedShutdownBanner unit={unit} />
        </>
      ) : (
        <LinkPrompt />
      )}
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useLingui();
  const { token } = useSession();
  const [visiting] = usePreference(VISITING);
  const home = useHome();
  const unit = useCurrentUnit();
  if (!token && !visiting) return <Redirect href="/welcome" />;

  return (
    <Screen
      title={t`Home`}
      subject={unit?.id}
      banner={unit ? <UnitBanner unit={unit} /> : <BrandBanner />}
    >
      {token ? <Loaded query={home}>{() => <Summary unit={unit} />}</Loaded> : <SignInPrompt />}
      <Rows>
        <Row
          icon={ZapOff}
          tone="warning"
          title={t`Report outage`}
          detail={t`Tell us and follow the repair`}
          onPress={() => router.push('/report-outage')}
        />
      </Rows>
      <OtherUnitsRow />
      {unit && <NotificationOffer />}
      <ServiceTiles />
    </Screen>
  );
}
