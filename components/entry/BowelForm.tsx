import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Problem } from '@/components/ui/Problem';
import { Row } from '@/components/ui/Row';
import { BRISTOL_TYPES, type BristolType } from '@/constants/scales';
import type { Thunk } from '@/store';
import { useDayQuery } from '@/store/api';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { orToast } from '@/store/toasts';
import type { Change, Entry } from '@/types/entry';
import { answerFor } from '@/utils/entries';
import { Refusal } from '@/utils/refusal';
import { stampRecord } from '@/utils/stamps';
import { BristolChoices } from './BristolChoices';
import { DayTally } from './DayTally';
import { EntryFrame } from './EntryFrame';
import { HowMany } from './HowMany';
import { useEntryForm, type FormProps } from './useEntryForm';
import { useTimedWhen } from './useWhen';

const NO_FLAGS = { urgent: false, blood: false };

/** A movement, several alike, or the answer "No bowel movement". */
export function BowelForm(props: FormProps<'bowel'> | FormProps<'no-movement'>): ReactElement {
  const { day, original, tapped } = props;
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const movement = original?.kind === 'bowel' ? original : null;
  const [opened, setOpened] = useState({
    type: (movement?.bristolType ?? (original && 'none')) as BristolType | 'none' | null,
    urgent: movement?.urgent ?? false,
    blood: movement?.blood ?? false,
    count: 1,
  });
  const tappedType = BRISTOL_TYPES.find((type) => `${type}` === tapped);
  const [type, setType] = useState(opened.type ?? tappedType ?? null);
  const [flags, setFlags] = useState({ urgent: opened.urgent, blood: opened.blood });
  const [count, setCount] = useState(1);
  const when = useTimedWhen(day, movement, count > 1);
  /** Set by "Save and add another". Its `undo` goes once it is used. */
  const [lastSave, setLastSave] = useState<{ undo?: Thunk } | null>(null);

  const dayHas = useDayQuery(when.day).data?.records.bowelMovements.length;
  const offersNone = !movement && dayHas === 0;
  const none = type === 'none' && offersNone;
  const entries = (): Entry[] => {
    if (none) return [answerFor('no-movement', when.day, true)];
    if (type === null || type === 'none') return [];
    const moment = when.resolve();
    return Array.from({ length: count }, () => ({
      kind: 'bowel',
      ...stampRecord(moment, movement),
      bristolType: type,
      ...flags,
    }));
  };
  const changes = (): Change[] => entries().map((after) => ({ before: original, after }));
  const chosen = changes();

  const form = useEntryForm({
    kind: 'bowel',
    original,
    when,
    wholeDay: none,
    changed: !isEqual({ type, ...flags, count }, opened),
    build() {
      if (chosen.length === 0) {
        throw new Refusal(type === 'none' ? 'entry.bowel.notNone' : 'entry.bowel.unchosen');
      }
      if (when.unchosen && !none) throw new Refusal('entry.when.unchosen', {}, 'when');
      // Made afresh, since "now" has moved on since the form was drawn.
      return changes();
    },
  });

  // The type, day and time stay.
  const startAnother = (undo: Thunk): void => {
    setFlags(NO_FLAGS);
    setCount(1);
    setOpened({ type, ...NO_FLAGS, count: 1 });
    setLastSave({ undo });
    when.settle();
  };
  const undoLastSave = (undo: Thunk): void => {
    setLastSave({});
    void dispatch(orToast(undo));
  };
  const undo = lastSave?.undo;
  const done = lastSave !== null && !form.changed;

  return (
    <EntryFrame
      form={form}
      changes={chosen}
      status={
        done ? (
          <DayTally count={dayHas ?? 0} onUndo={undo && (() => undoLastSave(undo))} />
        ) : undefined
      }
      main={done ? { label: t('common.done'), onPress: form.leave } : undefined}
      also={
        original || none
          ? undefined
          : { label: t('entry.bowel.saveAnother'), onPress: () => form.save(startAnother) }
      }
    >
      <Problem message={chosen.length === 0 ? form.valueProblem : undefined} />
      {offersNone && (
        <ChoiceRow
          testID="no-movement"
          role="checkbox"
          checked={none}
          title={t('entry.kind.no-movement')}
          onPress={() => setType(none ? null : 'none')}
        />
      )}
      <BristolChoices
        value={type === 'none' ? null : type}
        onChange={setType}
        showWhatFollows={tappedType !== undefined}
      />
      {!none && (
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
      )}
      {!original && !none && <HowMany value={count} onChange={setCount} />}
    </EntryFrame>
  );
}

const styles = StyleSheet.create({ flag: { flexGrow: 1, minHeight: 50 } });
