import { useLingui } from '@lingui/react/macro';
import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { useTariff } from '../../api/reference-data';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ApplianceRanking } from './appliance-ranking';
import { ApplianceSheet } from './appliance-sheet';
import { FlagLine, TotalCard } from './estimate-cards';
import { MAX_APPLIANCES, type SavedAppliance, useSavedAppliances } from './saved-appliances';

export function SimulatorScreen(): ReactNode {
  const { t } = useLingui();
  const tariff = useTariff();
  const { priceMillicents } = tariff;
  const { appliances } = useSavedAppliances();
  const [editing, setEditing] = useState<{ appliance?: SavedAppliance } | null>(null);

  return (
    <Screen title={t`Appliance simulator`}>
      {appliances.length === 0 ? (
        <EmptyState
          icon={Calculator}
          title={t`What weighs most on your bill?`}
          detail={t`Add your home's appliances to see what each one uses and costs in a month.`}
        />
      ) : (
        <>
          <TotalCard uses={appliances} tariff={tariff} />
          <FlagLine uses={appliances} flag={tariff.flag} />
        </>
      )}
      {appliances.length < MAX_APPLIANCES ? (
        <Button icon={Plus} label={t`Add appliance`} onPress={() => setEditing({})} />
      ) : (
        <Banner
          tone="muted"
          title={t`The list holds ${MAX_APPLIANCES} appliances. Remove one to add another.`}
        />
      )}
      {appliances.length > 0 && (
        <ApplianceRanking
          appliances={appliances}
          priceMillicents={priceMillicents}
          onEdit={(appliance) => setEditing({ appliance })}
        />
      )}
      {editing && (
        <ApplianceSheet
          appliance={editing.appliance}
          priceMillicents={priceMillicents}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
