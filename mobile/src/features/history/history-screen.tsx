import { useLingui } from '@lingui/react/macro';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';

import { useBills } from '../../api/bills';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { ExportBillsButton } from '../bills/export-bills-button';
import { UnitScreen } from '../units/unit-screen';
import { ConsumptionCard } from './consumption-card';
import { Payments } from './payments';

function History({ unitId }: { unitId: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Loaded query={useBills(unitId)}>
      {({ bills }) =>
        bills[0] ? (
          <>
            <ConsumptionCard key={bills[0].refMonth} bills={bills} lastMonth={bills[0].refMonth} />
            <Payments bills={bills} />
            <ExportBillsButton />
          </>
        ) : (
          <EmptyState
            icon={ChartColumn}
            title={t`No history yet`}
            detail={t`Your consumption will appear here with the first bill.`}
          />
        )
      }
    </Loaded>
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useLingui();
  return <UnitScreen title={t`History`}>{({ id }) => <History unitId={id} />}</UnitScreen>;
}
