import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RangeFields } from '@/components/ui/RangeFields';
import { Segmented } from '@/components/ui/Segmented';
import { useWording } from '@/store/hooks';
import type { Day, DayRange } from '@/types/records';
import { lastDays, lastMonths } from '@/utils/ranges';

const USUAL_DAYS = 30;
const USUAL_MONTHS = [3, 6];

export const usualRange = (today: Day, end = today): DayRange => ({
  start: lastDays(USUAL_DAYS, today).start,
  end,
});

interface RangeCardProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
  today: Day;
  /** Where the short cuts end, if that is after today. */
  end?: Day;
  /** The last day of the last report, if there was one. */
  since?: Day;
}

export function RangeCard(props: RangeCardProps): ReactElement {
  const { range, onChange, today, end = today, since } = props;
  const { t } = useWording();
  const options: { value: DayRange; label: string; testID: string }[] = [
    {
      value: usualRange(today, end),
      label: t('insights.dayCount', { count: USUAL_DAYS }),
      testID: 'preset-days',
    },
    ...USUAL_MONTHS.map((count) => ({
      value: { start: lastMonths(count, today).start, end },
      label: t('reports.preset.months', { count }),
      testID: `preset-${count}-months`,
    })),
  ];
  if (since) {
    const label = t('reports.preset.sinceLast');
    options.push({ value: { start: since, end }, label, testID: 'preset-since-last' });
  }
  const chosen = options.find(({ value }) => isEqual(value, range));
  return (
    <Card title={t('reports.dates')}>
      <Segmented
        label={t('reports.preset.label')}
        options={options}
        value={chosen?.value ?? null}
        onChange={onChange}
      />
      <RangeFields range={range} onChange={onChange} />
      {end > today && (
        <AppText variant="small" tone="muted">
          {t('reports.csv.ahead')}
        </AppText>
      )}
    </Card>
  );
}
