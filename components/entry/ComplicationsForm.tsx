import type { ReactElement } from 'react';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { COMPLICATIONS } from '@/constants/scales';
import { useWording } from '@/store/hooks';
import { toggleIn } from '@/utils/toggle';
import { DailyForm } from './DailyForm';
import { Question } from './Question';
import type { FormProps } from './useEntryForm';

export function ComplicationsForm(props: FormProps<'complications'>): ReactElement {
  const { t } = useWording();
  return (
    <DailyForm kind="complications" unanswered={[]} {...props}>
      {(ticked, choose) => (
        <Question
          role="group"
          text={t('entry.complications.question')}
          hint={t('entry.complications.hint')}
        >
          {COMPLICATIONS.map((code) => {
            const name = t(`scales.complication.${code}.name`);
            const term = t(`scales.complication.${code}.term`);
            return (
              <ChoiceRow
                key={code}
                testID={`complication-${code}`}
                role="checkbox"
                checked={ticked?.includes(code) ?? false}
                title={name === term ? name : `${name} (${term.toLowerCase()})`}
                detail={t(`scales.complication.${code}.detail`)}
                onPress={() => choose(toggleIn(COMPLICATIONS, ticked ?? [], code))}
              />
            );
          })}
        </Question>
      )}
    </DailyForm>
  );
}
