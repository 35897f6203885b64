import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HealthImport } from '@/components/health/HealthImport';
import { Card } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Problem';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/tokens';
import { copyToHealth } from '@/store/healthWrites';
import { useStoreDispatch, useStoreSelector, useWording } from '@/store/hooks';
import { newId } from '@/utils/ids';
import { parseWeight, weightText, type WeightText } from '@/utils/weight';
import { EntryFrame } from './EntryFrame';
import { useEntryForm, type FormProps } from './useEntryForm';
import { useDailyWhen } from './useWhen';

export function WeightForm({ day, original }: FormProps<'weight'>): ReactElement {
  const { t, weightUnit } = useWording();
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
      return {
        ...(original ?? { id: newId(), source: 'manual', externalId: null, recordedAt: now }),
        kind: 'weight',
        date: when.day,
        // The field shows a rounded weight, which must not replace the stored one unasked.
        kg: original && !changed ? original.kg : parseWeight(text, weightUnit),
        updatedAt: now,
      };
    },
    onSaved(entry) {
      if (!original && entry.kind === 'weight') void dispatch(copyToHealth(entry));
    },
  });

  // An import is already saved, so with nothing typed there is only leaving left to do.
  const nothingTyped = (text.amount + text.pounds).trim() === '';
  const save = (): void => (imported && nothingTyped ? form.leave() : void form.save());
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
    <EntryFrame form={form} onSave={save}>
      <Card>
        <View style={styles.fields}>
          {field('amount', t(`entry.weight.field.${weightUnit}`), 'weight-input')}
          {weightUnit === 'st' && field('pounds', t('entry.weight.pounds'), 'weight-pounds')}
        </View>
        <Problem message={form.valueProblem} />
        {readsHealth && !original && <HealthImport onAdded={noteImport} />}
      </Card>
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: space.sm },
  field: { flex: 1 },
});
