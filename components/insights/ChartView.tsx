import { useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DrawChart } from '@/charts/drawing';
import { openDay } from '@/components/calendar/openDay';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { Tap } from '@/components/ui/Tap';
import { useScheme } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { COLUMN_WIDTH, space } from '@/constants/tokens';
import { useTextScale } from '@/device/textSize';
import { formatDay } from '@/wording/dateFormats';
import type { SummaryWording } from '@/wording/describeSummary';

/** Large text enlarges a chart until it has only this much room to be laid out in. */
const NARROWEST_LAYOUT = 220;

/** Inside a card on a tab. Worked out, because measuring would cost a second paint. */
function useChartWidth(): number {
  const column = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const margin = useIsNarrow() ? space.xs : space.md;
  return column - 2 * (margin + 1 + space.md);
}

interface ChartViewProps {
  draw: DrawChart;
  wording: SummaryWording;
  heading?: string;
  /** The chart in words, or its name if the card's figures already say what it shows. */
  spoken: string;
}

export function ChartView({ draw, wording, heading, spoken }: ChartViewProps): ReactElement | null {
  const width = useChartWidth();
  const zoom = Math.min(Math.max(1, useTextScale()), width / NARROWEST_LAYOUT);
  const chart = draw(wording, { width: width / zoom, scheme: useScheme() });
  const touchedAt = useRef<number>(undefined);
  if (!chart) return null;
  const { targets } = chart;
  const content = (
    <>
      {heading && (
        <AppText variant="small" strong>
          {heading}
        </AppText>
      )}
      <Picture svg={chart.svg} width={width} height={chart.height * zoom} />
    </>
  );
  if (!targets) {
    return (
      <View accessible role="img" aria-label={spoken} style={styles.chart}>
        {content}
      </View>
    );
  }
  // A keyboard or a screen reader points at nothing, and gets the highest day.
  const open = (): void => {
    const x = touchedAt.current;
    touchedAt.current = undefined;
    openDay(x === undefined ? targets.highlight : targets.at(x / zoom));
  };
  const day = formatDay(targets.highlight, 'medium', wording.locale);
  return (
    <Tap
      testID="chart"
      label={wording.t('insights.openChart', { chart: spoken, day })}
      onPressIn={({ nativeEvent }) => (touchedAt.current = nativeEvent.locationX)}
      onPress={open}
      style={styles.chart}
    >
      {content}
    </Tap>
  );
}

const styles = StyleSheet.create({ chart: { gap: 2 } });
