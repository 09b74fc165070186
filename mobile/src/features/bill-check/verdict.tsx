import { useLingui } from '@lingui/react/macro';
import type { CodeCheck } from '@minha-luz/core/api/bill-check';
import type { IssuedBill } from '@minha-luz/core/api/bills';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import HousePlus from 'lucide-react-native/icons/house-plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useHome } from '../../api/home';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, Rows, Section } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { useTime } from '../../ui/use-time';
import { BillRow } from '../bills/bill-row';
import { DueBadge } from '../bills/due-badge';
import { useUnitWords } from '../units/current-unit';
import { CodeFacts } from './code-facts';

function Answer({ tone, title, detail }: { tone: Tone; title: string; detail: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <Card role="alert">
      <IconTile glyph={tone === 'danger' ? ShieldAlert : ShieldCheck} tone={tone} size={56} />
      <Text variant="heading" colour={tone} style={styles.answer}>
        {title}
      </Text>
      <Text>{detail}</Text>
    </Card>
  );
}

function BillLink({ bill }: { bill: IssuedBill }): ReactNode {
  const wordsOf = useUnitWords();
  const unit = useHome().data?.units.find(({ id }) => id === bill.unitId);
  return (
    <Rows>
      <BillRow bill={bill} detail={unit && wordsOf(unit).nameAndNumber}>
        <DueBadge bill={bill} />
      </BillRow>
    </Rows>
  );
}

function Yours({ bill }: { bill: IssuedBill }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      {bill.payment ? (
        <Answer
          tone="warning"
          title={t`This bill is yours, and already paid`}
          detail={t`Do not pay it again.`}
        />
      ) : (
        <Answer
          tone="brand"
          title={t`This bill is yours`}
          detail={t`The code is the one that we issued, and it is not paid yet.`}
        />
      )}
      <BillLink bill={bill} />
    </>
  );
}

/** With no bills to compare it with, a real code is as unknown as a fake. */
function NothingToCompare(): ReactNode {
  const { t } = useLingui();
  const title = t`We cannot check this bill yet`;
  useAnnouncement(title);
  return (
    <EmptyState
      icon={HousePlus}
      title={title}
      detail={t`We compare the code with the bills of your linked units. Link this bill's unit, and check again.`}
    >
      <Button label={t`Link a unit`} onPress={() => router.push('/units/link')} />
    </EmptyState>
  );
}

function Unknown({ contents, realBill }: Extract<CodeCheck, { verdict: 'unknown' }>): ReactNode {
  const { t } = useLingui();
  const hasNoUnits = useHome().data?.units.length === 0;
  if (hasNoUnits && !realBill) {
    return (
      <>
        <NothingToCompare />
        <CodeFacts contents={contents} />
      </>
    );
  }
  return (
    <>
      <Answer
        tone="danger"
        title={t`This is not one of your bills`}
        detail={t`No bill of your linked units has this code. If it came as one, do not pay: it may be a scam.`}
      />
      {realBill ? (
        <Section title={t`Your real bill`}>
          <BillLink bill={realBill} />
        </Section>
      ) : (
        <Banner tone="muted" title={t`You have no bills to pay here.`} />
      )}
      <CodeFacts contents={contents} />
    </>
  );
}

export function Verdict({
  check,
}: {
  check: Exclude<CodeCheck, { verdict: 'invalid' }>;
}): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const age = check.outdatedSince && time.age(check.outdatedSince);
  return (
    <>
      {age !== null && (
        <Banner
          tone="muted"
          icon={Clock}
          title={t`Updated ${age}`}
          detail={t`We do not know of bills issued or paid since then.`}
        />
      )}
      {check.verdict === 'yours' ? <Yours bill={check.bill} /> : <Unknown {...check} />}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { fontSize: 26, lineHeight: 32 },
});
