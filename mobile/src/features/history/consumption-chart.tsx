import { useLingui } from '@lingui/react/macro';
import { formatInteger } from '@minha-luz/core/formats/numbers';
import {
  averageKwh,
  type ConsumptionPoint,
  peakKwh,
} from '@minha-luz/core/rules/consumption-history';
import { addMonths } from '@minha-luz/core/time/days';
import { area, line } from 'd3-shape';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { useTime } from '../../ui/use-time';

const HEIGHT = 168;
/** The room for the value over the chosen bar. */
const VALUE = { width: 72, height: 26 };
/** The part of a month's width that its bar fills. */
const BAR_SHARE = 0.72;
/** A bar is drawn this much smaller on each side, and a round stroke makes up for it. */
const CORNER = 4;
const LEGEND_LINE_WIDTH = 20;

interface ConsumptionChartProps {
  history: ConsumptionPoint[];
  chosen: string;
  onChoose: (month: string) => void;
}

function AverageLine({ y, width }: { y: number; width: number }): ReactNode {
  const path = line<number>((x) => x, y)([0, width]) ?? '';
  return <Path d={path} stroke={useColours().muted} strokeWidth={1.5} strokeDasharray="4 4" />;
}

function Bars({ history, chosen, onChoose }: ConsumptionChartProps): ReactNode {
  const { brand, card } = useColours();
  const [width, setWidth] = useState(0);
  const step = width / history.length;
  const topOf = (kwh: number): number =>
    HEIGHT - ((HEIGHT - VALUE.height) * kwh) / peakKwh(history);
  const barPath = (place: number, kwh: number): string => {
    const centre = step * (place + 0.5);
    const reach = (step * BAR_SHARE) / 2 - CORNER;
    const base = HEIGHT - CORNER;
    const top = Math.min(base, topOf(kwh) + CORNER);
    return area<number>((x) => x, base, top)([centre - reach, centre + reach]) ?? '';
  };
  const chosenPlace = history.findIndex(({ month }) => month === chosen);
  const chosenKwh = history[chosenPlace]?.kwh ?? null;
  const emphasis = { [chosen]: 1, [addMonths(chosen, -12)]: 0.65 };
  const chooseTouched = ({ nativeEvent }: GestureResponderEvent): void => {
    const point = history[Math.floor(nativeEvent.locationX / step)];
    if (point) onChoose(point.month);
  };

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={chooseTouched}
      style={styles.bars}
    >
      <Svg width="100%" height={HEIGHT}>
        <G fill={brand} stroke={brand} strokeWidth={2 * CORNER} strokeLinejoin="round">
          {history.map(({ month, kwh }, place) =>
            kwh && width > 0 ? (
              <Path key={month} d={barPath(place, kwh)} opacity={emphasis[month] ?? 0.28} />
            ) : null,
          )}
        </G>
        <AverageLine y={topOf(averageKwh(history))} width={width} />
      </Svg>
      {chosenKwh !== null && width > 0 && (
        <View style={[styles.value, { left: step * (chosenPlace + 0.5), top: topOf(chosenKwh) }]}>
          <Text
            variant="label"
            colour="brand"
            maxFontSizeMultiplier={1.3}
            style={{ backgroundColor: card }}
          >
            {formatInteger(chosenKwh)}
          </Text>
        </View>
      )}
    </View>
  );
}

/** A bar a month. The chosen one stands out, and so does the same month a year before. */
export function ConsumptionChart(props: ConsumptionChartProps): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const { history, chosen } = props;
  const average = formatInteger(averageKwh(history));
  const values = history.flatMap(({ month, kwh }) =>
    kwh === null ? [] : `${time.monthAndYear(month)}: ${kwh} kWh`,
  );
  return (
    <>
      <View accessible role="img" aria-label={values.join('; ')}>
        <Bars {...props} />
        <View style={styles.months}>
          {history.map(({ month }) => (
            <Text
              key={month}
              variant={month === chosen ? 'label' : 'caption'}
              maxFontSizeMultiplier={1.3}
              centred
              style={styles.month}
            >
              {time.month(month).charAt(0).toUpperCase()}
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.legend}>
        <Svg width={LEGEND_LINE_WIDTH} height={2}>
          <AverageLine y={1} width={LEGEND_LINE_WIDTH} />
        </Svg>
        <Text variant="caption">{t`Average of ${average} kWh a month`}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A touch is then measured from the chart's edge, and not from that of the bar under it.
  bars: { pointerEvents: 'box-only', marginVertical: 8 },
  value: {
    ...VALUE,
    position: 'absolute',
    marginLeft: -VALUE.width / 2,
    marginTop: -VALUE.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
  months: { flexDirection: 'row', alignItems: 'baseline' },
  month: { flex: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
