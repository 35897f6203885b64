import { useState, type ComponentType, type ReactElement } from 'react';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { Problem } from '@/components/ui/Problem';
import { useDayQuery } from '@/store/api';
import type { DailyEntry, DailyKind } from '@/types/entry';
import type { Day } from '@/types/records';
import { mustAskToReplace } from '@/utils/dayRows';
import { answerFor, entriesOf, findEntry, saysTheSame } from '@/utils/entries';
import { Refusal } from '@/utils/refusal';
import { DAILY_QUESTIONS, type Edit, type QuestionProps } from './dailyQuestions';
import { EntryFrame } from './EntryFrame';
import { ReplaceSheet } from './ReplaceSheet';
import { useEntryForm } from './useEntryForm';
import { useDailyWhen } from './useWhen';

interface DailyFormProps {
  kind: DailyKind | 'checks';
  day: Day;
  original: DailyEntry | null;
}

/** What the user did to one answer, and the day that was in view when they began. */
type Edits = Partial<Record<DailyKind, { apply: Edit<DailyKind>; begunOn: Day }>>;

/** A form for the answers that a day has only one of. */
export function DailyForm({ kind: formKind, day, original }: DailyFormProps): ReactElement {
  const when = useDailyWhen(day);
  const query = useDayQuery(when.day);
  const records = query.currentData?.records;
  const entries = records ? entriesOf(records) : [];
  const [edits, setEdits] = useState<Edits>({});
  const kinds: DailyKind[] = formKind === 'checks' ? ['mass', 'complications'] : [formKind];

  const answers = kinds.map((kind) => {
    const stored = findEntry(entries, kind) ?? null;
    // A new entry starts from what the chosen day already has.
    const held = (original ?? stored)?.value ?? null;
    const value = edits[kind]?.apply(held) ?? held;
    const next = value === null ? null : answerFor(kind, when.day, value);
    const seen = (original?.date ?? edits[kind]?.begunOn) === when.day;
    return { kind, stored, next, seen };
  });
  const drafts = answers.flatMap(({ next }) => next ?? []);
  const unsaved = answers.flatMap(({ stored, next }) =>
    next && !saysTheSame(stored, next) ? next : [],
  );

  const form = useEntryForm({
    kind: formKind,
    original,
    when,
    changed: unsaved.length > 0,
    build() {
      if (drafts.length > 0) return unsaved.length > 0 ? unsaved : drafts;
      // On a screen of its own, a checklist that is saved empty says "none".
      if (formKind === 'complications') return answerFor(formKind, when.day, []);
      throw new Refusal(
        formKind === 'well-being' ? 'entry.wellBeing.unchosen' : 'entry.mass.unchosen',
      );
    },
  });

  const [asking, setAsking] = useState(false);
  const toAsk = answers.flatMap(({ stored, next, seen }) =>
    stored && next && mustAskToReplace(stored, next, seen) ? { stored, next } : [],
  );
  const edit = (kind: DailyKind, latest: Edit<DailyKind>): void =>
    setEdits(({ [kind]: earlier, ...others }) => ({
      ...others,
      [kind]: {
        apply: (held) => latest(earlier ? earlier.apply(held) : held),
        begunOn: earlier?.begunOn ?? when.day,
      } satisfies Edits[DailyKind],
    }));

  return (
    <EntryFrame
      form={form}
      drafts={drafts}
      onSave={() => (toAsk.length > 0 ? setAsking(true) : form.save())}
      waiting={!records}
    >
      {query.isError && <LoadingOrRetry query={query} />}
      <Problem message={drafts.length > 0 ? undefined : form.valueProblem} />
      {answers.map(({ kind, next }) => {
        const Question = DAILY_QUESTIONS[kind] as ComponentType<QuestionProps<DailyKind>>;
        return (
          <Question
            key={kind}
            value={next?.value ?? null}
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
