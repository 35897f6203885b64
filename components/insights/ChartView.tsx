import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Chart, ChartOptions } from '@/charts/drawing';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { useScheme } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { COLUMN_WIDTH, space } from '@/constants/tokens';
import { useTextScale } from '@/device/textSize';
import { useWording } from '@/store/hooks';
import type { RangeSummary } from '@/types/summary';

/** Large text enlarges a chart until it has only this much room to be laid out in. */
const NARROWEST_LAYOUT = 220;

/** Inside a card on a tab. Worked out, because measuring would cost a second paint. */
function useChartWidth(): number {
  const column = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const margin = useIsNarrow() ? space.xs : space.md;
  return column - 2 * (margin + 1 + space.md);
}

interface ChartViewProps {
  draw: (summary: RangeSummary, options: ChartOptions) => Chart | null;
  summary: RangeSummary;
  heading?: string;
  /** The chart in words, where the card's own line does not already cover it. */
  spoken?: string;
}

export function ChartView({ draw, summary, heading, spoken }: ChartViewProps): ReactElement | null {
  const width = useChartWidth();
  const zoom = Math.min(Math.max(1, useTextScale()), width / NARROWEST_LAYOUT);
  const chart = draw(summary, { width: width / zoom, scheme: useScheme(), wording: useWording() });
  if (!chart) return null;
  return (
    <View
      style={styles.chart}
      {...(spoken
        ? { accessible: true, role: 'img', 'aria-label': spoken }
        : { 'aria-hidden': true })}
    >
      {heading && (
        <AppText variant="small" strong style={styles.heading}>
          {heading}
        </AppText>
      )}
      <Picture svg={chart.svg} width={width} height={chart.height * zoom} />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: 2 }, heading: { paddingTop: space.xs } });
