import { useLingui } from '@lingui/react/macro';
import type { ServiceCentre } from '@minha-luz/core/api/reference-data';
import { formatDecimal } from '@minha-luz/core/formats/numbers';
import { type Coordinates, municipalityName } from '@minha-luz/core/profile';
import { distanceKm } from '@minha-luz/core/rules/distance';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openRoute } from '../../device/maps-app';
import { useProfile } from '../../runtime/runtime';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { OpenNowBadge, WeeklyHours } from './opening-times';

/** A centre with its place in the list, which is also on its pin. */
export type NumberedCentre = ServiceCentre & { number: number };

interface CentreCardProps {
  centre: NumberedCentre;
  from: Coordinates | undefined;
}

function formatDistance(km: number): string {
  return `${formatDecimal(km < 10 ? Math.max(km, 0.1) : Math.round(km))}\u00a0km`;
}

export function CentreCard({ centre, from }: CentreCardProps): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const { number, name, address, municipalityId, hours } = centre;
  const route = (): void => {
    openRoute(centre).catch(() => toast(t`This device has no maps app.`));
  };
  return (
    <Card role="group" aria-label={name}>
      <View accessible style={styles.facts}>
        <View style={styles.title}>
          <Text variant="strong">{`${number}. ${name}`}</Text>
          {from && (
            <Text variant="strong" colour="brand">
              {formatDistance(distanceKm(from, centre))}
            </Text>
          )}
        </View>
        <Text variant="caption">{`${address} · ${municipalityName(useProfile(), municipalityId)}`}</Text>
        <OpenNowBadge hours={hours} />
        <WeeklyHours hours={hours} />
      </View>
      <Button variant="tinted" icon={Navigation} label={t`Route`} onPress={route} />
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 4 },
  title: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
