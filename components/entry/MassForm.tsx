import type { ReactElement } from 'react';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { MASS_LEVELS } from '@/constants/scales';
import { useWording } from '@/store/hooks';
import { Refusal } from '@/utils/refusal';
import { DailyForm } from './DailyForm';
import { Question } from './Question';
import type { FormProps } from './useEntryForm';

export function MassForm(props: FormProps<'mass'>): ReactElement {
  const { t } = useWording();
  return (
    <DailyForm kind="mass" unanswered={new Refusal('entry.mass.unchosen')} {...props}>
      {(value, choose) => (
        <Question role="radiogroup" text={t('entry.mass.question')} hint={t('entry.mass.hint')}>
          {MASS_LEVELS.map((level) => (
            <ChoiceRow
              key={level}
              testID={`mass-${level}`}
              role="radio"
              checked={level === value}
              title={t(`scales.mass.${level}.name`)}
              detail={t(`scales.mass.${level}.detail`)}
              onPress={() => choose(level)}
            />
          ))}
        </Question>
      )}
    </DailyForm>
  );
}
