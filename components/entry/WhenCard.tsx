import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { DayField, TimeField } from '@/components/ui/PickerField';
import { Problem } from '@/components/ui/Problem';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { useWording } from '@/store/hooks';
import type { TimedWhen, When } from './useWhen';

const SHORT_CUT_MINUTES = [0, 15, 60] as const;

interface WhenCardProps {
  when: When | TimedWhen;
  problem: string | undefined;
}

export function WhenCard({ when, problem }: WhenCardProps): ReactElement {
  const { t } = useWording();
  const timed = 'moment' in when ? when : null;
  return (
    <Card title={t('entry.when.title')}>
      {timed?.minutesAgo !== undefined && (
        <Segmented<number>
          label={t('entry.when.shortCuts')}
          options={SHORT_CUT_MINUTES.map((value) => ({
            value,
            label: t(`entry.when.ago.${value}`),
            testID: `ago-${value}`,
          }))}
          value={timed.minutesAgo}
          onChange={timed.setMinutesAgo}
        />
      )}
      <Row>
        <DayField
          testID="entry-date"
          label={t('entry.when.date')}
          value={when.day}
          onChange={when.setDay}
        />
        {timed && (
          <TimeField
            testID="entry-time"
            label={t('entry.when.time')}
            value={timed.resolve()}
            onChange={timed.setTime}
          />
        )}
      </Row>
      <Problem message={problem} />
    </Card>
  );
}
