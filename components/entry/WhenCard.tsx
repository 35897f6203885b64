import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DayField, TimeField } from '@/components/ui/PickerField';
import { Problem } from '@/components/ui/Problem';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { useWording } from '@/store/hooks';
import type { TimedWhen, When } from './useWhen';

interface WhenCardProps {
  when: When | TimedWhen;
  /** What the chosen date or time means, where that is easy to miss. */
  remark: string | undefined;
  problem: string | undefined;
  /** Follows any change of date or time. */
  onChange: () => void;
}

export function WhenCard({ when, remark, problem, onChange }: WhenCardProps): ReactElement {
  const { t } = useWording();
  const timed = 'moment' in when ? when : null;
  const changing =
    <Value,>(set: (value: Value) => void) =>
    (value: Value): void => {
      set(value);
      onChange();
    };
  return (
    <Card title={t('entry.when.title')}>
      {timed && (
        <Segmented
          label={t('entry.when.shortCuts')}
          options={timed.shortCuts.map((value) => ({
            value,
            label: t(`entry.when.shortCut.${value}`),
            testID: value,
          }))}
          value={timed.shortCut}
          onChange={changing(timed.setShortCut)}
        />
      )}
      <Row>
        <DayField
          testID="entry-date"
          label={t('entry.when.date')}
          value={when.day}
          onChange={changing(when.setDay)}
        />
        {timed && (
          <TimeField
            testID="entry-time"
            label={t('entry.when.time')}
            value={timed.resolve()}
            onChange={changing(timed.setTime)}
          />
        )}
      </Row>
      {remark !== undefined && (
        <AppText testID="when-remark" variant="small" strong aria-live="polite">
          {remark}
        </AppText>
      )}
      <Problem message={problem} />
    </Card>
  );
}
