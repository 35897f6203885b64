import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { outOfReach } from '@/components/ui/outOfReach';
import { PickerBox } from '@/components/ui/PickerField';
import { Problem } from '@/components/ui/Problem';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { space } from '@/constants/tokens';
import { useToday, useWording } from '@/store/hooks';
import { dayOf, shiftDay, startOf } from '@/utils/days';
import { formatTime } from '@/wording/dateFormats';
import { shortDate } from '@/wording/phrases';
import type { EntryForm } from './useEntryForm';
import type { ShortCut } from './useWhen';

/** A form's day and time, with today, yesterday and the parts of the day one tap away. */
export function WhenBar({ form }: { form: EntryForm }): ReactElement {
  const wording = useWording();
  const { t, locale } = wording;
  const today = useToday();
  const { when, problem, wholeDay = false } = form;
  const timed = 'moment' in when ? when : null;
  const changing =
    <Value,>(set: (value: Value) => void) =>
    (value: Value): void => {
      set(value);
      form.clearProblem();
    };
  // All six fit on one line only if "15 min ago" takes two.
  const nameShortCut = (shortCut: ShortCut): string =>
    t(`entry.when.shortCut.${shortCut}`).replace(
      / (?=\S+$)/,
      timed?.shortCuts.length === 6 ? '\n' : ' ',
    );
  // The time keeps its room while it does not apply, so that nothing moves.
  const timeView = { ...outOfReach(wholeDay), style: [styles.grow, wholeDay && styles.unused] };
  return (
    <View style={styles.bar}>
      <Row style={styles.bar}>
        <Segmented
          label={t('entry.when.day')}
          options={[
            { value: today, label: t('common.today'), testID: 'on-today' },
            { value: shiftDay(today, -1), label: t('common.yesterday'), testID: 'on-yesterday' },
          ]}
          value={when.day}
          onChange={changing(when.setDay)}
          style={styles.grow}
        />
        <View style={styles.grow}>
          <PickerBox
            testID="entry-date"
            compact
            mode="date"
            label={t('entry.when.date')}
            value={startOf(when.day)}
            spoken={shortDate(when.day, today, locale)}
            onPick={changing((picked) => when.setDay(dayOf(picked)))}
          />
        </View>
        {timed && (
          <View {...timeView}>
            <PickerBox
              testID="entry-time"
              compact
              mode="time"
              label={t('entry.when.time')}
              value={timed.resolve()}
              spoken={timed.unchosen ? t('entry.when.ask') : formatTime(timed.resolve(), wording)}
              onPick={changing(timed.setTime)}
            />
          </View>
        )}
      </Row>
      {/* A note has no short cuts, because its keyboard leaves no room for them. */}
      {timed && form.kind !== 'note' && timed.shortCuts.length > 0 && (
        <View {...timeView}>
          <Segmented
            label={t('entry.when.shortCuts')}
            options={timed.shortCuts.map((value) => ({
              value,
              label: nameShortCut(value),
              testID: value,
            }))}
            value={timed.shortCut}
            onChange={changing(timed.setShortCut)}
          />
        </View>
      )}
      <Problem message={problem?.field === 'when' ? problem.message : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs },
  grow: { flexGrow: 1, maxWidth: '100%' },
  unused: { opacity: 0.35, pointerEvents: 'none' },
});
