import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Problem } from '@/components/ui/Problem';
import { Row } from '@/components/ui/Row';
import { BRISTOL_TYPES, type BristolType } from '@/constants/scales';
import { useWording } from '@/store/hooks';
import type { EntryOf } from '@/types/entry';
import { Refusal } from '@/utils/refusal';
import { stampRecord } from '@/utils/stamps';
import { BristolChoices } from './BristolChoices';
import { EntryFrame } from './EntryFrame';
import { HowMany } from './HowMany';
import { useEntryForm, type FormProps } from './useEntryForm';
import { useTimedWhen } from './useWhen';

const NO_FLAGS = { urgent: false, blood: false };

export function BowelForm({ day, original, tapped }: FormProps<'bowel'>): ReactElement {
  const { t } = useWording();
  const when = useTimedWhen(day, original);
  const [opened, setOpened] = useState({
    type: original?.bristolType ?? null,
    urgent: original?.urgent ?? false,
    blood: original?.blood ?? false,
    count: 1,
  });
  const tappedType = BRISTOL_TYPES.find((type) => `${type}` === tapped);
  const [type, setType] = useState(opened.type ?? tappedType ?? null);
  const [flags, setFlags] = useState({ urgent: opened.urgent, blood: opened.blood });
  const [count, setCount] = useState(1);
  const [savedOne, setSavedOne] = useState(false);

  const entriesWith = (bristolType: BristolType): EntryOf<'bowel'>[] => {
    const moment = when.resolve();
    return Array.from({ length: count }, () => ({
      kind: 'bowel',
      ...stampRecord(moment, original),
      bristolType,
      ...flags,
    }));
  };
  const form = useEntryForm({
    kind: 'bowel',
    original,
    when,
    changed: !isEqual({ type, ...flags, count }, opened),
    repeats: savedOne,
    build() {
      if (type === null) throw new Refusal('entry.bowel.unchosen');
      return entriesWith(type);
    },
  });

  // The type, day and time stay, because catching up goes through one night in order.
  const startAnother = (): void => {
    setFlags(NO_FLAGS);
    setCount(1);
    setOpened({ type, ...NO_FLAGS, count: 1 });
    setSavedOne(true);
    when.settle();
  };

  return (
    <EntryFrame
      form={form}
      drafts={type ? entriesWith(type) : []}
      tally={savedOne}
      also={
        original
          ? undefined
          : { label: t('entry.bowel.saveAnother'), onPress: () => form.save(startAnother) }
      }
    >
      <Problem message={type === null ? form.valueProblem : undefined} />
      <BristolChoices value={type} onChange={setType} showWhatFollows={tappedType !== undefined} />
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
      {!original && <HowMany value={count} onChange={setCount} />}
    </EntryFrame>
  );
}

const styles = StyleSheet.create({ flag: { flexGrow: 1, minHeight: 50 } });
