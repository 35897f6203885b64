import type { ReactElement } from 'react';
import { useWording } from '@/store/hooks';
import type { DayRange } from '@/types/records';
import { DayField } from './PickerField';
import { Problem } from './Problem';
import { Row } from './Row';

interface RangeFieldsProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
  /** Why the range was refused. */
  problem?: string | null;
}

export function RangeFields({ range, onChange, problem }: RangeFieldsProps): ReactElement {
  const { t } = useWording();
  return (
    <>
      <Row>
        {(['start', 'end'] as const).map((side) => (
          <DayField
            key={side}
            testID={`range-${side}`}
            label={t(`insights.range.${side}`)}
            value={range[side]}
            onChange={(day) => onChange({ ...range, [side]: day })}
          />
        ))}
      </Row>
      <Problem message={problem} />
    </>
  );
}
