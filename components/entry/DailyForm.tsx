import { useState, type ComponentType, type ReactElement } from 'react';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { Problem } from '@/components/ui/Problem';
import { useDayQuery } from '@/store/api';
import type { EntryOf } from '@/types/entry';
import type { Day } from '@/types/records';
import { mustAskToReplace } from '@/utils/dayRows';
import { answerFor, entriesOf, findEntry, saysTheSame } from '@/utils/entries';
import { Refusal } from '@/utils/refusal';
import {
  DAILY_QUESTIONS,
  type Edit,
  type QuestionKind,
  type QuestionProps,
} from './dailyQuestions';
import { EntryFrame } from './EntryFrame';
import { ReplaceSheet } from './ReplaceSheet';
import { useEntryForm } from './useEntryForm';
import { useDailyWhen } from './useWhen';

interface DailyFormProps {
  kind: QuestionKind | 'checks';
  day: Day;
  original: EntryOf<QuestionKind> | null;
}

/** What the user did to one answer, and the day that was in view when they began. */
type Edits = Partial<Record<QuestionKind, { apply: Edit<QuestionKind>; begunOn: Day }>>;

/** A form for the answers that a day has only one of. */
export function DailyForm({ kind: formKind, day, original }: DailyFormProps): ReactElement {
  const when = useDailyWhen(day);
  const query = useDayQuery(when.day);
  const records = query.currentData?.records;
  const entries = records ? entriesOf(records) : [];
  const [edits, setEdits] = useState<Edits>({});
  const kinds: QuestionKind[] =
    formKind === 'checks' ? ['mass', 'complications', 'signs'] : [formKind];

  const answers = kinds.map((kind) => {
    const stored = findEntry(entries, kind) ?? null;
    // A new entry starts from what the chosen day already has.
    const before = original ?? stored;
    const held = before?.value ?? null;
    const value = edits[kind] ? edits[kind].apply(held) : held;
    const after = value === null ? null : answerFor(kind, when.day, value);
    const seen = (original?.date ?? edits[kind]?.begunOn) === when.day;
    return { kind, stored, before, after, seen };
  });
  // An answer that the day had, and that is now unticked, is a delete.
  const shown = answers.flatMap(({ before, after }) =>
    (before ?? after) ? { before, after } : [],
  );
  const changes = shown.filter(({ before, after }) => !saysTheSame(before, after));

  const form = useEntryForm({
    kind: formKind,
    original,
    when,
    changed: changes.length > 0,
    build() {
      if (shown.length === 0) throw new Refusal(`entry.unchosen.${formKind}`);
      return changes;
    },
  });

  const [asking, setAsking] = useState(false);
  const toAsk = answers.flatMap(({ stored, after, seen }) =>
    stored && after && mustAskToReplace(stored, after, seen) ? { stored, next: after } : [],
  );
  const edit = (kind: QuestionKind, latest: Edit<QuestionKind>): void =>
    setEdits(({ [kind]: earlier, ...others }) => ({
      ...others,
      [kind]: {
        apply: (held) => latest(earlier ? earlier.apply(held) : held),
        begunOn: earlier?.begunOn ?? when.day,
      } satisfies Edits[QuestionKind],
    }));

  return (
    <EntryFrame
      form={form}
      changes={formKind === 'signs' ? undefined : shown}
      main={{
        // Until the day is read, the form cannot know what it would replace.
        disabled: !records,
        onPress: () => (toAsk.length > 0 ? setAsking(true) : form.save()),
      }}
    >
      {query.isError && <LoadingOrRetry query={query} />}
      <Problem message={shown.length > 0 ? undefined : form.valueProblem} />
      {answers.map(({ kind, after }) => {
        const Question = DAILY_QUESTIONS[kind] as ComponentType<QuestionProps<QuestionKind>>;
        return (
          <Question
            key={kind}
            value={after?.value ?? null}
            onEdit={(latest) => edit(kind, latest)}
            reveal={formKind !== 'checks'}
          />
        );
      })}
      {asking && toAsk.length > 0 && (
        <ReplaceSheet
          pairs={toAsk}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            void form.save();
          }}
        />
      )}
    </EntryFrame>
  );
}
