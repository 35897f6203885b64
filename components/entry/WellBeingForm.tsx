import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { wellBeingFace } from '@/art/faces';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Picture } from '@/components/ui/Picture';
import { useScheme } from '@/components/ui/theme';
import { WELL_BEING_LEVELS } from '@/constants/scales';
import { useWording } from '@/store/hooks';
import { Refusal } from '@/utils/refusal';
import { DailyForm } from './DailyForm';
import { Question } from './Question';
import type { FormProps } from './useEntryForm';

export function WellBeingForm(props: FormProps<'well-being'>): ReactElement {
  const { t } = useWording();
  const scheme = useScheme();
  return (
    <DailyForm kind="well-being" unanswered={new Refusal('entry.wellBeing.unchosen')} {...props}>
      {(value, choose) => (
        <Question role="radiogroup" text={t('entry.wellBeing.question')}>
          {WELL_BEING_LEVELS.map((level) => (
            <ChoiceRow
              key={level}
              testID={`well-being-${level}`}
              role="radio"
              checked={level === value}
              title={t(`scales.wellBeing.${level}.name`)}
              detail={t(`scales.wellBeing.${level}.detail`)}
              picture={<Picture svg={wellBeingFace(level, scheme)} width={60} />}
              onPress={() => choose(level)}
              style={styles.answer}
            />
          ))}
        </Question>
      )}
    </DailyForm>
  );
}

const styles = StyleSheet.create({ answer: { paddingVertical: 6 } });
