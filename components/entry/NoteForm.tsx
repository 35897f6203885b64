import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { DraftNotice } from '@/components/ui/DraftNotice';
import { Problem } from '@/components/ui/Problem';
import { TextField } from '@/components/ui/TextField';
import { useDraft } from '@/components/ui/useDraft';
import { useWording } from '@/store/hooks';
import { keyOf } from '@/utils/entries';
import { stampRecord } from '@/utils/stamps';
import { NOTE_LIMIT, noteLength, tidyNote } from '@/utils/validation';
import { EntryFrame } from './EntryFrame';
import { NEW_NOTE_DRAFT } from './openEntry';
import { useEntryForm, type FormProps } from './useEntryForm';
import { useTimedWhen } from './useWhen';

export function NoteForm({ day, original }: FormProps<'note'>): ReactElement {
  const { t } = useWording();
  const when = useTimedWhen(day, original);
  const opened = original?.text ?? '';
  const [typed, setTyped] = useState(opened);
  const text = tidyNote(typed);
  const length = noteLength(text);
  const changed = text !== opened;

  // A draft of a note for "now" comes back at the time that it was begun.
  const [begun] = useState(() => new Date());
  const draft = useDraft(
    original ? keyOf(original) : NEW_NOTE_DRAFT,
    changed ? { typed, at: (when.moment ?? begun).toISOString() } : null,
    (kept) => {
      setTyped(kept?.typed ?? opened);
      when.setMoment(kept && new Date(kept.at));
    },
  );

  const form = useEntryForm({
    kind: 'note',
    original,
    when,
    changed,
    build: () => ({
      kind: 'note',
      ...stampRecord(when.resolve(), original),
      text,
      pinned: original?.pinned ?? false,
    }),
  });

  return (
    <EntryFrame form={form}>
      <Card>
        <DraftNotice draft={draft} />
        <TextField
          testID="note-input"
          label={t('entry.note.field')}
          multiline
          autoFocus={!original}
          invalid={form.valueProblem !== undefined}
          value={typed}
          onChangeText={(next) => {
            setTyped(next);
            form.clearProblem();
          }}
        />
        <Problem message={form.valueProblem} />
        <AppText variant="small" tone={length > NOTE_LIMIT ? 'danger' : 'muted'}>
          {t('entry.note.counter', { length })}
        </AppText>
      </Card>
    </EntryFrame>
  );
}
