import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { HealthImport } from '@/components/health/HealthImport';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Problem } from '@/components/ui/Problem';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/tokens';
import { useLastWeightQuery } from '@/store/api';
import { copyToHealth } from '@/store/healthWrites';
import { useStoreDispatch, useStoreSelector, useToday, useWording } from '@/store/hooks';
import type { EntryOf } from '@/types/entry';
import { newId } from '@/utils/ids';
import {
  formatWeight,
  parseWeight,
  suddenWeight,
  weightText,
  type WeightText,
} from '@/utils/weight';
import { dayInSentence } from '@/wording/phrases';
import { EntryFrame } from './EntryFrame';
import { useEntryForm, type FormProps } from './useEntryForm';
import { useDailyWhen } from './useWhen';

export function WeightForm({ day, original }: FormProps<'weight'>): ReactElement {
  const wording = useWording();
  const { t, weightUnit } = wording;
  const today = useToday();
  const dispatch = useStoreDispatch();
  const readsHealth = useStoreSelector(
    ({ settings }) => settings.healthLinked && settings.healthRead,
  );
  const when = useDailyWhen(day);
  const opened = original ? weightText(original.kg, weightUnit) : { amount: '', pounds: '' };
  const [text, setText] = useState(opened);
  const [imported, setImported] = useState(false);
  const changed = text.amount !== opened.amount || text.pounds !== opened.pounds;

  const form = useEntryForm({
    kind: 'weight',
    original,
    when,
    changed,
    build() {
      const now = new Date().toISOString();
      const after: EntryOf<'weight'> = {
        ...(original ?? { id: newId(), source: 'manual', externalId: null, recordedAt: now }),
        kind: 'weight',
        date: when.day,
        // The field shows a rounded weight, which must not replace the stored one unasked.
        kg: original && !changed ? original.kg : parseWeight(text, weightUnit),
        updatedAt: now,
      };
      return [{ before: original, after }];
    },
    onSaved([{ after }]) {
      if (!original && after?.kind === 'weight') void dispatch(copyToHealth(after));
    },
  });

  const upTo = { day: when.day < today ? when.day : today, except: original?.id };
  const last = useLastWeightQuery(upTo).data;
  const lastInWords =
    last &&
    t('entry.weight.last', {
      weight: formatWeight(last.kg, weightUnit),
      day: dayInSentence(last.date, today, wording),
    });
  /** The typed weight in kilograms, while the user is asked whether it is right. */
  const [doubted, setDoubted] = useState<number | null>(null);

  // An import saves what it finds, so with nothing typed there is only leaving left to do.
  const nothingTyped = (text.amount + text.pounds).trim() === '';
  const done = imported && nothingTyped;
  const save = (): void => {
    if (done) return form.leave();
    const kg = changed && last ? suddenWeight(text, weightUnit, last.kg) : null;
    if (kg === null) return void form.save();
    Keyboard.dismiss();
    setDoubted(kg);
  };
  const noteImport = (): void => {
    setImported(true);
    if (nothingTyped) form.clearProblem();
  };

  const field = (name: keyof WeightText, label: string, testID: string): ReactElement => (
    <View style={styles.field}>
      <TextField
        testID={testID}
        label={label}
        inputMode="decimal"
        autoFocus={name === 'amount' && !original}
        invalid={form.valueProblem !== undefined}
        value={text[name]}
        onChangeText={(typed) => {
          setText({ ...text, [name]: typed });
          form.clearProblem();
        }}
        onSubmitEditing={save}
      />
    </View>
  );

  return (
    <EntryFrame
      form={form}
      main={{ label: t(done ? 'common.done' : 'common.save'), onPress: save }}
    >
      <Card>
        <View style={styles.fields}>
          {field('amount', t(`entry.weight.field.${weightUnit}`), 'weight-input')}
          {weightUnit === 'st' && field('pounds', t('entry.weight.pounds'), 'weight-pounds')}
        </View>
        <Problem message={form.valueProblem} />
        {lastInWords && (
          <AppText testID="last-weight" variant="small" tone="muted">
            {lastInWords}
          </AppText>
        )}
        {readsHealth && !original && <HealthImport onImported={noteImport} />}
      </Card>
      {doubted !== null && lastInWords && (
        <ConfirmSheet
          title={t('entry.weight.ask', { weight: formatWeight(doubted, weightUnit) })}
          confirmLabel={t('entry.weight.keep')}
          cancelLabel={t('entry.weight.correct')}
          onCancel={() => setDoubted(null)}
          onConfirm={() => {
            setDoubted(null);
            void form.save();
          }}
        >
          <AppText tone="muted">{t('entry.weight.sudden', { last: lastInWords })}</AppText>
        </ConfirmSheet>
      )}
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: space.sm },
  field: { flex: 1 },
});
