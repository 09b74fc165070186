import { useLingui } from '@lingui/react/macro';
import { formatDecimal, formatMoney } from '@minha-luz/core/formats/numbers';
import { estimateHome, estimateUse } from '@minha-luz/core/rules/appliances';
import Plug from 'lucide-react-native/icons/plug';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Rows, Section } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { presetOf } from './presets';
import type { SavedAppliance } from './saved-appliances';
import { useUsageText } from './usage-text';

function ShareBar({ share }: { share: number }): ReactNode {
  const colours = useColours();
  const percent = Math.round(share * 100);
  return (
    <View style={styles.share}>
      <View style={[styles.track, { backgroundColor: colours.mutedTint }]}>
        <View style={[styles.bar, { backgroundColor: colours.brand, width: `${percent}%` }]} />
      </View>
      <Text variant="label" colour="brand" style={styles.percent}>{`${percent}%`}</Text>
    </View>
  );
}

interface ApplianceRankingProps {
  appliances: SavedAppliance[];
  priceMillicents: number;
  onEdit: (appliance: SavedAppliance) => void;
}

/** The appliances from the hungriest down, each with its share of the home as a bar. */
export function ApplianceRanking({
  appliances,
  priceMillicents,
  onEdit,
}: ApplianceRankingProps): ReactNode {
  const { t } = useLingui();
  const describe = useUsageText();
  const totalKwh = estimateHome(appliances, priceMillicents).kwh;
  const ranking = appliances
    .map((appliance) => ({ appliance, ...estimateUse(appliance, priceMillicents) }))
    .sort((a, b) => b.kwh - a.kwh);

  return (
    <Section title={t`Who uses most`}>
      <Rows>
        {ranking.map(({ appliance, kwh, amountCents }) => (
          <Tappable key={appliance.id} onPress={() => onEdit(appliance)} style={styles.row}>
            <IconTile glyph={presetOf(appliance.presetId)?.icon ?? Plug} />
            <View style={styles.words}>
              <View style={styles.line}>
                <Text variant="strong" style={styles.lead}>
                  {appliance.name}
                </Text>
                <Text variant="strong">{formatMoney(amountCents)}</Text>
              </View>
              <View style={styles.line}>
                <Text variant="caption" style={styles.lead}>
                  {describe(appliance)}
                </Text>
                <Text variant="caption">{`${formatDecimal(kwh, 2)} kWh`}</Text>
              </View>
              <ShareBar share={totalKwh > 0 ? kwh / totalKwh : 0} />
            </View>
          </Tappable>
        ))}
      </Rows>
      <Text variant="caption">{t`Tap an appliance to change or remove it. The list stays on this device only.`}</Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  lead: { flexGrow: 1, flexBasis: 96 },
  share: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  track: { flex: 1, borderRadius: 4 },
  bar: { height: 8, borderRadius: 4 },
  percent: { minWidth: 40, textAlign: 'right' },
});
