import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { RangeFields } from '@/components/ui/RangeFields';
import { TabScreen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { useToday, useWording } from '@/store/hooks';
import { useSummaryQuery } from '@/store/insights';
import type { DayRange } from '@/types/records';
import { countDays } from '@/utils/days';
import { lastDays, refusalOfRange } from '@/utils/ranges';
import { formatRange } from '@/wording/dateFormats';
import { explainFailure } from '@/utils/refusal';
import { InsightCards } from './InsightCards';

const USUAL_SPANS = [7, 30, 90];
const FIRST_PRESET = 30;

function Summary({ range }: { range: DayRange }): ReactElement {
  const { locale } = useWording();
  const query = useSummaryQuery({ range, today: useToday() }, { skip: !useIsFocused() });
  const summary = query.data;
  // The last cards stay while a preset loads, so that the screen does not blink. Years take longer.
  const stale = summary?.range.start !== range.start || summary.range.end !== range.end;
  const slow = stale && countDays(range) > Math.max(...USUAL_SPANS);
  if (!summary || slow || query.isError) return <LoadingOrRetry query={query} />;
  return (
    <>
      <AppText testID="shown-range" role="status" variant="small" tone="muted" centred>
        {formatRange(summary.range, locale)}
      </AppText>
      <InsightCards summary={summary} />
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const { t } = useWording();
  const today = useToday();
  const [preset, setPreset] = useState(FIRST_PRESET);
  const [isCustom, setIsCustom] = useState(false);
  // Kept while a preset is shown, so that the user can go back to it.
  const [custom, setCustom] = useState<DayRange | null>(null);
  const range = (isCustom && custom) || lastDays(preset, today);
  const refusal = refusalOfRange(range, today);

  return (
    <TabScreen title={t('common.tab.insights')}>
      <Segmented<number | 'custom'>
        label={t('insights.range.label')}
        options={[
          ...USUAL_SPANS.map((count) => ({
            value: count,
            label: t('insights.dayCount', { count }),
            testID: `range-${count}`,
          })),
          { value: 'custom', label: t('insights.range.custom'), testID: 'range-custom' },
        ]}
        value={isCustom ? 'custom' : preset}
        onChange={(choice) => {
          setIsCustom(choice === 'custom');
          if (choice !== 'custom') setPreset(choice);
        }}
      />
      {isCustom && (
        <RangeFields
          range={range}
          onChange={setCustom}
          problem={refusal && explainFailure(refusal, t)}
        />
      )}
      {!refusal && <Summary range={range} />}
    </TabScreen>
  );
}
