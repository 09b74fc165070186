import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useChosenMunicipality } from '../municipalities/chosen-municipality';
import { MunicipalitySearch } from '../municipalities/municipality-picker';
import { AddressSearch } from './address-search';
import type { Origin } from './use-origin';

type Asking = 'address' | 'municipality';

interface OriginSheetProps {
  asking: Asking;
  onAsk: (asking?: Asking) => void;
  onChoose: Origin['choose'];
}

/** One sheet for both questions, since iOS cannot present a modal while another is closing. */
function OriginSheet({ asking, onAsk, onChoose }: OriginSheetProps): ReactNode {
  const { t } = useLingui();
  const [, chooseMunicipality] = useChosenMunicipality();
  const finish: Origin['choose'] = (source) => {
    onChoose(source);
    onAsk();
  };
  return asking === 'address' ? (
    <Sheet title={t`Type an address`} onClose={() => onAsk()}>
      <AddressSearch
        onFound={finish}
        onFailed={() => onChoose('municipality')}
        onPickMunicipality={() => onAsk('municipality')}
      />
    </Sheet>
  ) : (
    <Sheet tall title={t`Choose a municipality`} onClose={() => onAsk()}>
      <MunicipalitySearch
        onPick={(municipality) => {
          chooseMunicipality(municipality);
          finish('municipality');
        }}
      />
    </Sheet>
  );
}

/** Says where distances are measured from, and offers the three ways to change that. */
export function OriginChooser({ origin }: { origin: Origin }): ReactNode {
  const { t } = useLingui();
  const { place, hindrance, choose } = origin;
  const [asking, setAsking] = useState<Asking>();
  const where = place?.label;
  const hindrances = {
    locating: t`Looking for your location…`,
    denied: t`Location is not allowed. Use an address or a municipality, or allow it in the device's settings.`,
    unavailable: t`We could not get your location. Use an address or a municipality.`,
  };
  const ways = [
    { label: t`My location`, onPress: () => choose('device') },
    { label: t`Address`, onPress: () => setAsking('address') },
    { label: t`Municipality`, onPress: () => setAsking('municipality') },
  ];

  return (
    <>
      <View aria-live="polite">
        <Text variant="heading">{where ? t`Nearest to ${where}` : t`Where are you?`}</Text>
        {hindrance && <Text variant="caption">{hindrances[hindrance]}</Text>}
      </View>
      <View style={styles.ways}>
        {ways.map((way) => (
          <View key={way.label} style={styles.way}>
            <Button variant="tinted" {...way} />
          </View>
        ))}
      </View>
      {asking && <OriginSheet asking={asking} onAsk={setAsking} onChoose={choose} />}
    </>
  );
}

const styles = StyleSheet.create({
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  way: { flexGrow: 1 },
});
