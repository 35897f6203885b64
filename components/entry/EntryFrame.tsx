import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { SubScreen } from '@/components/ui/Screen';
import { useLargeText } from '@/components/ui/useLargeText';
import { space } from '@/constants/tokens';
import { useAnnouncement } from '@/device/announce';
import { useToday, useWording } from '@/store/hooks';
import type { Change } from '@/types/entry';
import type { Day } from '@/types/records';
import { dayPath, isNight, shiftDay } from '@/utils/days';
import { isDaily } from '@/utils/entries';
import { dayInSentence, nameDay, shortDate, type Wording } from '@/wording/phrases';
import { EffectLine } from './EffectLine';
import type { EntryForm } from './useEntryForm';
import { WhenBar } from './WhenBar';

/** An Undo from the last save lies over the question, and not over the answers. */
const QUESTION_HEIGHT = 24;

interface EntryFrameProps {
  form: EntryForm;
  /** For a form that counts toward the HBI: what it would write as it stands. */
  changes?: Change[];
  /** Takes the place of the line on the HBI. */
  status?: ReactNode;
  /** The main button, where it does not simply save. */
  main?: { label?: string; onPress?: () => void; disabled?: boolean };
  /** A second way to save, beside it. */
  also?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** What the chosen day or time means, where that is easy to miss. */
function remarkOn(form: EntryForm, today: Day, wording: Wording): string | undefined {
  const { when, original } = form;
  const { t, locale } = wording;
  if (original && isDaily(original) && original.date !== when.day) {
    return t('entry.when.leavesDay', { day: dayInSentence(original.date, today, wording) });
  }
  if (!('moment' in when) || form.wholeDay || form.problem) return undefined;
  if (when.unchosen) return t('entry.when.unchosen');
  if (!when.moment || !isNight(when.moment)) return undefined;
  const [from, to] = [shiftDay(when.day, -1), when.day].map((day) => shortDate(day, today, locale));
  return t('entry.when.night', { from, to });
}

/** The screen around a form: its day and time at the top, and Save always in reach. */
export function EntryFrame(props: EntryFrameProps): ReactElement {
  const { form, changes, main, also } = props;
  const { when, problem, original } = form;
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  // With large text, the day, the time and a second button scroll, to leave the form some room.
  const roomy = !useLargeText();

  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    const atTop = problem?.field === 'value' || (problem?.field === 'when' && !roomy);
    if (atTop) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [problem, roomy]);

  const remark = remarkOn(form, today, wording);
  useAnnouncement(remark ?? '');
  const remarkLine = remark !== undefined && (
    <AppText testID="when-remark" variant="small" strong centred aria-live="polite">
      {remark}
    </AppText>
  );
  const whenBar = <WhenBar form={form} />;
  const second = also && (
    <Button testID="save-another" look="secondary" style={styles.also} {...also} />
  );
  return (
    <SubScreen
      title={t(form.kind === 'checks' ? 'entry.checks' : `entry.kind.${form.kind}`)}
      shownPath={dayPath(when.day)}
      subtitle={roomy ? undefined : nameDay(when.day, today, wording)}
      toolbar={roomy && whenBar}
      toastsOnTopUntil={QUESTION_HEIGHT}
      scrollRef={scroll}
      action={
        original && (
          <IconButton
            testID="delete"
            icon="trash-outline"
            tone="danger"
            label={t('entry.delete')}
            onPress={form.remove}
          />
        )
      }
      footer={
        <>
          {problem?.field === null && <Problem message={problem.message} />}
          {roomy && remarkLine}
          {props.status ?? (changes && <EffectLine day={when.day} changes={changes} />)}
          <View style={styles.buttons}>
            {roomy && second}
            <Button
              testID="save"
              label={main?.label ?? t('common.save')}
              disabled={main?.disabled}
              onPress={main?.onPress ?? (() => form.save())}
              style={styles.save}
            />
          </View>
        </>
      }
    >
      {!roomy && whenBar}
      {!roomy && remarkLine}
      {props.children}
      {!roomy && second}
      {form.question}
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  save: { flexGrow: 1 },
  also: { flexShrink: 1 },
});
