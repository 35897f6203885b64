import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RangeFields } from '@/components/ui/RangeFields';
import { Segmented } from '@/components/ui/Segmented';
import { useToday, useWording } from '@/store/hooks';
import type { Day, DayRange } from '@/types/records';
import { rangeOfDates, USUAL_DATES, USUAL_DAYS, type Dates } from '@/utils/ranges';
import { formatDay } from '@/wording/dateFormats';

const USUAL_MONTHS = [3, 6];

interface RangeCardProps {
  dates: Dates;
  onChange: (dates: Dates) => void;
  /** The last day with an entry, if that is after today. */
  lastAhead?: Day;
  /** The last day of the last report, if there was one. */
  since?: Day;
}

export function RangeCard({ dates, onChange, lastAhead, since }: RangeCardProps): ReactElement {
  const { t, locale } = useWording();
  const today = useToday();
  const range = rangeOfDates(dates, today, lastAhead);
  const options: { value: Dates; label: string; testID: string }[] = [
    {
      value: USUAL_DATES,
      label: t('insights.dayCount', { count: USUAL_DAYS }),
      testID: 'preset-days',
    },
    ...USUAL_MONTHS.map((months) => ({
      value: { from: { months }, to: null },
      label: t('reports.preset.months', { count: months }),
      testID: `preset-${months}-months`,
    })),
  ];
  if (since) {
    const label = t('reports.preset.sinceLast', { day: formatDay(since, 'medium', locale) });
    options.push({ value: { from: since, to: null }, label, testID: 'preset-since-last' });
  }
  const pick = ({ start, end }: DayRange): void =>
    onChange({ from: start, to: end === (lastAhead ?? today) ? null : end });
  return (
    <Card title={t('reports.dates')}>
      <Segmented
        label={t('reports.preset.label')}
        options={options}
        value={options.find(({ value }) => isEqual(value, dates))?.value ?? null}
        onChange={onChange}
      />
      <RangeFields range={range} onChange={pick} />
      {lastAhead && (
        <AppText variant="small" tone="muted">
          {t('reports.csv.ahead')}
        </AppText>
      )}
    </Card>
  );
}
