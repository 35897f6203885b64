import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { wellBeingPicture } from '@/art/weather';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Picture } from '@/components/ui/Picture';
import { Revealed } from '@/components/ui/RevealingScroll';
import { useScheme } from '@/components/ui/theme';
import { COMPLICATIONS, MASS_LEVELS, SIGNS, WELL_BEING_LEVELS } from '@/constants/scales';
import { useWording } from '@/store/hooks';
import type { DailyKind, EntryOf } from '@/types/entry';
import { Question } from './Question';

type Answer<Kind extends DailyKind> = EntryOf<Kind>['value'];

/**
 * What the user did to an answer. It is kept in place of the result, so that a change of date
 * takes along the user's own ticks and nothing that the first day already had.
 */
export type Edit<Kind extends DailyKind> = (held: Answer<Kind> | null) => Answer<Kind>;

export interface QuestionProps<Kind extends DailyKind> {
  value: Answer<Kind> | null;
  onEdit: (edit: Edit<Kind>) => void;
  /** Opens with the chosen answer in view. */
  reveal: boolean;
}

function WellBeingQuestion({ value, onEdit, reveal }: QuestionProps<'well-being'>): ReactElement {
  const { t } = useWording();
  const scheme = useScheme();
  return (
    <Question role="radiogroup" text={t('entry.wellBeing.question')}>
      {WELL_BEING_LEVELS.map((level) => (
        <Revealed key={level} on={reveal && level === value}>
          <ChoiceRow
            testID={`well-being-${level}`}
            role="radio"
            checked={level === value}
            title={t(`scales.wellBeing.${level}.name`)}
            detail={t(`scales.wellBeing.${level}.detail`)}
            picture={<Picture svg={wellBeingPicture(level, scheme)} width={60} />}
            onPress={() => onEdit(() => level)}
            style={styles.pictured}
          />
        </Revealed>
      ))}
    </Question>
  );
}

function MassQuestion({ value, onEdit, reveal }: QuestionProps<'mass'>): ReactElement {
  const { t } = useWording();
  return (
    <Question role="radiogroup" text={t('entry.mass.question')} hint={t('entry.mass.hint')}>
      {MASS_LEVELS.map((level) => (
        <Revealed key={level} on={reveal && level === value}>
          <ChoiceRow
            testID={`mass-${level}`}
            role="radio"
            checked={level === value}
            title={t(`scales.mass.${level}.name`)}
            detail={t(`scales.mass.${level}.detail`)}
            onPress={() => onEdit(() => level)}
          />
        </Revealed>
      ))}
    </Question>
  );
}

function ComplicationsQuestion(props: QuestionProps<'complications'>): ReactElement {
  const { value, onEdit, reveal } = props;
  const { t } = useWording();
  return (
    <Question
      role="group"
      text={t('entry.complications.question')}
      hint={t('entry.complications.hint')}
    >
      <ChoiceRow
        testID="complication-none"
        role="checkbox"
        checked={value?.length === 0}
        title={t('entry.complications.none')}
        onPress={() => onEdit(() => [])}
      />
      {COMPLICATIONS.map((code) => {
        const name = t(`scales.complication.${code}.name`);
        const term = t(`scales.complication.${code}.term`);
        const ticked = value?.includes(code) ?? false;
        const flip: Edit<'complications'> = (held) =>
          COMPLICATIONS.filter((other) => (other === code ? !ticked : held?.includes(other)));
        return (
          <Revealed key={code} on={reveal && code === value?.[0]}>
            <ChoiceRow
              testID={`complication-${code}`}
              role="checkbox"
              checked={ticked}
              title={name === term ? name : `${name} (${term.toLowerCase()})`}
              detail={t(`scales.complication.${code}.detail`)}
              onPress={() => onEdit(flip)}
            />
          </Revealed>
        );
      })}
    </Question>
  );
}

function SignsQuestion({ value, onEdit }: QuestionProps<'signs'>): ReactElement {
  const { t } = useWording();
  return (
    <Question role="group" text={t('entry.signs.question')} hint={t('entry.signs.hint')}>
      {SIGNS.map((code) => {
        const ticked = value?.includes(code) ?? false;
        const flip: Edit<'signs'> = (held) =>
          SIGNS.filter((other) => (other === code ? !ticked : held?.includes(other)));
        return (
          <ChoiceRow
            key={code}
            testID={`sign-${code}`}
            role="checkbox"
            checked={ticked}
            title={t(`scales.sign.${code}.name`)}
            detail={t(`scales.sign.${code}.detail`)}
            onPress={() => onEdit(flip)}
          />
        );
      })}
    </Question>
  );
}

function NoMovementQuestion({ value, onEdit }: QuestionProps<'no-movement'>): ReactElement {
  const { t } = useWording();
  return (
    <ChoiceRow
      testID="no-movement"
      role="checkbox"
      checked={value === true}
      title={t('entry.kind.no-movement')}
      onPress={() => onEdit(() => true)}
    />
  );
}

export const DAILY_QUESTIONS: { [Kind in DailyKind]: ComponentType<QuestionProps<Kind>> } = {
  'well-being': WellBeingQuestion,
  mass: MassQuestion,
  complications: ComplicationsQuestion,
  signs: SignsQuestion,
  'no-movement': NoMovementQuestion,
};

const styles = StyleSheet.create({ pictured: { paddingVertical: 6 } });
