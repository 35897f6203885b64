import { useState, type ReactElement, type ReactNode } from 'react';
import { Problem } from '@/components/ui/Problem';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { useDayQuery } from '@/store/api';
import type { DailyEntry, EntryOf } from '@/types/entry';
import { entriesOf, findEntry, saysTheSame } from '@/utils/entries';
import type { Refusal } from '@/utils/refusal';
import { EntryFrame } from './EntryFrame';
import { ReplaceSheet } from './ReplaceSheet';
import { useEntryForm, type FormProps } from './useEntryForm';
import { useDailyWhen } from './useWhen';

type DailyKind = DailyEntry['kind'];
type ValueOf<Kind extends DailyKind> = EntryOf<Kind>['value'];

interface DailyFormProps<Kind extends DailyKind> extends FormProps<Kind> {
  kind: Kind;
  /** What Save makes of a form with nothing chosen: a value, or a refusal. */
  unanswered: ValueOf<Kind> | Refusal;
  children: (value: ValueOf<Kind> | null, choose: (value: ValueOf<Kind>) => void) => ReactNode;
}

/** A form for one of the answers that a day has only one of. */
export function DailyForm<Kind extends DailyKind>(props: DailyFormProps<Kind>): ReactElement {
  const { kind, day, unanswered } = props;
  const original: DailyEntry | null = props.original;
  const when = useDailyWhen(day);
  const query = useDayQuery(when.day);
  const records = query.currentData?.records;
  const stored: DailyEntry | null = (records && findEntry(entriesOf(records), kind)) ?? null;

  // Until the user chooses, a new entry shows what the chosen day already has.
  const [chosen, setChosen] = useState<DailyEntry | null>(original);
  const blank = unanswered instanceof Error ? null : unanswered;
  const value = ((chosen ?? stored)?.value ?? blank) as ValueOf<Kind> | null;
  const entryWith = (answer: DailyEntry['value']): DailyEntry =>
    ({ kind, date: when.day, value: answer }) as DailyEntry;
  const draft = value === null ? null : entryWith(value);

  const form = useEntryForm({
    kind,
    original,
    when,
    changed: chosen !== null && !saysTheSame(chosen, original ?? stored),
    build() {
      if (!draft) throw unanswered;
      return draft;
    },
  });

  // Well-being always asks. The others ask when the answer would land on a day not yet seen.
  const [asking, setAsking] = useState(false);
  const replaces = stored && draft && !saysTheSame(stored, draft);
  const mustAsk = replaces && (kind === 'well-being' || chosen?.date !== when.day);
  const save = (): void => {
    if (mustAsk) setAsking(true);
    else void form.save();
  };

  return (
    <EntryFrame form={form} draft={draft} onSave={save} waiting={!records}>
      {query.isError && <LoadingOrRetry query={query} />}
      <Problem message={draft ? undefined : form.valueProblem} />
      {props.children(value, (answer) =>
        setChosen({ ...entryWith(answer), date: chosen?.date ?? when.day }),
      )}
      {asking && replaces && (
        <ReplaceSheet
          stored={stored}
          next={draft}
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
