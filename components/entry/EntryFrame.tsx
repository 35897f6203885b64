import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { SubScreen } from '@/components/ui/Screen';
import { useLargeText } from '@/components/ui/useLargeText';
import { space } from '@/constants/tokens';
import { useToday, useWording } from '@/store/hooks';
import type { Entry } from '@/types/entry';
import type { Day } from '@/types/records';
import { dayPath, isNight, shiftDay } from '@/utils/days';
import { isDaily } from '@/utils/entries';
import { formatTime } from '@/wording/dateFormats';
import { dayInSentence, nameDay, shortDate, type Wording } from '@/wording/phrases';
import { EffectLine } from './EffectLine';
import type { EntryForm } from './useEntryForm';
import { WhenCard } from './WhenCard';

interface EntryFrameProps {
  form: EntryForm;
  /** For a form that counts toward the HBI: its entries so far. */
  drafts?: Entry[];
  /** Says how many movements the day has. */
  tally?: boolean;
  onSave?: () => void;
  /** Holds Save until the form knows what it would replace. */
  waiting?: boolean;
  /** A second way to save, beside Save. */
  also?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** Which night the small hours belong to, or that a day is about to lose its answer. */
function remarkOn({ when, original }: EntryForm, today: Day, wording: Wording): string | undefined {
  const { t, locale } = wording;
  if ('moment' in when && when.moment && isNight(when.moment)) {
    const [from, to] = [shiftDay(when.day, -1), when.day].map((day) =>
      shortDate(day, today, locale),
    );
    return t('entry.when.night', { from, to });
  }
  if (!original || !isDaily(original) || original.date === when.day) return undefined;
  return t('entry.when.leavesDay', { day: dayInSentence(original.date, today, wording) });
}

/** The screen around a form: its day in the header, When at the end, and Save always in reach. */
export function EntryFrame(props: EntryFrameProps): ReactElement {
  const { form, drafts, also } = props;
  const { when, problem, original } = form;
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const day = nameDay(when.day, today, wording);
  // With large text a second button would leave the form no room, so it scrolls with the form.
  const roomy = !useLargeText();

  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    if (problem?.field === 'value') scroll.current?.scrollTo({ y: 0, animated: false });
    if (problem?.field === 'when') scroll.current?.scrollToEnd({ animated: false });
  }, [problem]);

  const time =
    'moment' in when && (when.moment ? formatTime(when.moment, wording) : t('entry.when.now'));
  const second = also && <Button testID="save-another" look="secondary" {...also} />;
  return (
    <SubScreen
      title={t(form.kind === 'checks' ? 'entry.checks' : `entry.kind.${form.kind}`)}
      shownPath={dayPath(when.day)}
      subtitle={time ? t('entry.when.dayAndTime', { day, time }) : day}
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
          {drafts && (
            <EffectLine
              day={when.day}
              tally={props.tally}
              changes={drafts.map((after) => ({ before: original, after }))}
            />
          )}
          <View style={styles.buttons}>
            {roomy && second}
            <Button
              testID="save"
              label={t('common.save')}
              disabled={props.waiting}
              onPress={props.onSave ?? (() => form.save())}
              style={styles.save}
            />
          </View>
        </>
      }
    >
      {props.children}
      <WhenCard
        when={when}
        remark={remarkOn(form, today, wording)}
        onChange={form.clearProblem}
        problem={problem?.field === 'when' ? problem.message : undefined}
      />
      {!roomy && second}
      {form.question}
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  save: { flexGrow: 1 },
});
