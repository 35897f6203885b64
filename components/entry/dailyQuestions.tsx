import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { wellBeingPicture } from '@/art/weather';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Picture } from '@/components/ui/Picture';
import { Revealed } from '@/components/ui/RevealingScroll';
import { useScheme } from '@/components/ui/theme';
import { COMPLICATIONS, MASS_LEVELS, SIGNS, WELL_BEING_LEVELS } from '@/constants/scales';
import { useWording } from '@/store/hooks';
import type { DailyKind, EntryOf } from '@/types/entry';
import { Question } from './Question';

/** "No bowel movement" is asked in the bowel form. */
export type QuestionKind = Exclude<DailyKind, 'no-movement'>;

/** Null is unanswered. */
type Answer<Kind extends QuestionKind> = EntryOf<Kind>['value'] | null;

/**
 * What the user did to an answer. It is kept in place of the result, so that a change of date
 * takes along the user's own ticks and nothing that the first day already had.
 */
export type Edit<Kind extends QuestionKind> = (held: Answer<Kind>) => Answer<Kind>;

/** Ticks or unticks one code. With its last tick gone, a list is unanswered, not "none". */
function setTick<Code>(scale: readonly Code[], code: Code, ticked: boolean) {
  return (held: Code[] | null): Code[] | null => {
    if (!ticked && !held?.includes(code)) return held;
    const codes = scale.filter((other) => (other === code ? ticked : held?.includes(other)));
    return codes.length > 0 ? codes : null;
  };
}

export interface QuestionProps<Kind extends QuestionKind> {
  value: Answer<Kind>;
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
  const none = value?.length === 0;
  return (
    <Question
      role="group"
      text={t('entry.complications.question')}
      hint={t('entry.complications.hint')}
    >
      <ChoiceRow
        testID="complication-none"
        role="checkbox"
        checked={none}
        title={t('entry.complications.none')}
        onPress={() => onEdit(none ? (held) => (held?.length ? held : null) : () => [])}
      />
      {COMPLICATIONS.map((code) => {
        const name = t(`scales.complication.${code}.name`);
        const term = t(`scales.complication.${code}.term`);
        const ticked = value?.includes(code) ?? false;
        return (
          <Revealed key={code} on={reveal && code === value?.[0]}>
            <ChoiceRow
              testID={`complication-${code}`}
              role="checkbox"
              checked={ticked}
              title={name === term ? name : `${name} (${term.toLowerCase()})`}
              detail={t(`scales.complication.${code}.detail`)}
              onPress={() => onEdit(setTick(COMPLICATIONS, code, !ticked))}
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
        return (
          <ChoiceRow
            key={code}
            testID={`sign-${code}`}
            role="checkbox"
            checked={ticked}
            title={t(`scales.sign.${code}.name`)}
            detail={t(`scales.sign.${code}.detail`)}
            onPress={() => onEdit(setTick(SIGNS, code, !ticked))}
          />
        );
      })}
      <Button
        testID="signs-help"
        look={value ? 'danger' : 'plain'}
        icon="help-buoy-outline"
        label={t('info.help.title')}
        onPress={() => router.push('/help')}
      />
    </Question>
  );
}

export const DAILY_QUESTIONS: { [Kind in QuestionKind]: ComponentType<QuestionProps<Kind>> } = {
  'well-being': WellBeingQuestion,
  mass: MassQuestion,
  complications: ComplicationsQuestion,
  signs: SignsQuestion,
};

const styles = StyleSheet.create({ pictured: { paddingVertical: 6 } });
