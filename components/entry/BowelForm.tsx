import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Problem } from '@/components/ui/Problem';
import { Row } from '@/components/ui/Row';
import type { BristolType } from '@/constants/scales';
import { useWording } from '@/store/hooks';
import type { EntryOf } from '@/types/entry';
import { Refusal } from '@/utils/refusal';
import { stampRecord } from '@/utils/stamps';
import { BristolChoices } from './BristolChoices';
import { EntryFrame } from './EntryFrame';
import { useEntryForm, type FormProps } from './useEntryForm';
import { useTimedWhen } from './useWhen';

const NO_FLAGS = { urgent: false, blood: false };

interface BowelFormProps extends FormProps<'bowel'> {
  /** The picture that was tapped to open the form. */
  tapped?: BristolType;
}

export function BowelForm({ day, original, tapped }: BowelFormProps): ReactElement {
  const { t } = useWording();
  const when = useTimedWhen(day, original);
  const [type, setType] = useState(original?.bristolType ?? tapped ?? null);
  const [{ urgent, blood }, setFlags] = useState(original ?? NO_FLAGS);
  const flags = { urgent, blood };

  const entryWith = (bristolType: BristolType): EntryOf<'bowel'> => ({
    kind: 'bowel',
    ...stampRecord(when.resolve(), original),
    bristolType,
    ...flags,
  });
  const opened = original ?? { bristolType: null, ...NO_FLAGS };
  const form = useEntryForm({
    kind: 'bowel',
    original,
    when,
    changed: type !== opened.bristolType || urgent !== opened.urgent || blood !== opened.blood,
    build() {
      if (type === null) throw new Refusal('entry.bowel.unchosen');
      return entryWith(type);
    },
  });

  // The day and time stay, because catching up goes through one night in order.
  const startAnother = (): void => {
    setType(null);
    setFlags(NO_FLAGS);
    when.settle();
  };

  return (
    <EntryFrame
      form={form}
      draft={type && entryWith(type)}
      also={
        original
          ? undefined
          : { label: t('entry.bowel.saveAnother'), onPress: () => form.save(startAnother) }
      }
    >
      <Problem message={type === null ? form.valueProblem : undefined} />
      <BristolChoices value={type} onChange={setType} />
      <Row>
        {(['urgent', 'blood'] as const).map((flag) => (
          <ChoiceRow
            key={flag}
            testID={flag}
            role="checkbox"
            checked={flags[flag]}
            title={t(`entry.bowel.${flag}`)}
            onPress={() => setFlags({ ...flags, [flag]: !flags[flag] })}
            style={styles.flag}
          />
        ))}
      </Row>
    </EntryFrame>
  );
}

const styles = StyleSheet.create({ flag: { flexGrow: 1, minHeight: 50 } });
