import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { DraftNotice } from '@/components/ui/DraftNotice';
import { Problem } from '@/components/ui/Problem';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useDraft } from '@/components/ui/useDraft';
import { useWording } from '@/store/hooks';
import { dayOf } from '@/utils/days';
import { keyOf } from '@/utils/entries';
import { stampRecord } from '@/utils/stamps';
import { NOTE_LIMIT, noteLength, tidyNote } from '@/utils/validation';
import { EntryFrame } from './EntryFrame';
import { NEW_NOTE_DRAFT } from './openEntry';
import { useEntryForm, type FormProps } from './useEntryForm';
import { useTimedWhen } from './useWhen';

export function NoteForm({ day, original, draftKey }: FormProps<'note'>): ReactElement {
  const { t } = useWording();
  const when = useTimedWhen(day, original);
  const opened = { text: original?.text ?? '', pinned: original?.pinned ?? false };
  const [typed, setTyped] = useState(opened.text);
  const [pinned, setPinned] = useState(opened.pinned);
  const text = tidyNote(typed);
  const length = noteLength(text);
  const changed = text !== opened.text || pinned !== opened.pinned;

  // A draft of a note for "now" comes back at the time that it was begun.
  const [begun] = useState(() => new Date());
  const draft = useDraft(
    original ? keyOf(original) : (draftKey ?? `${NEW_NOTE_DRAFT}-${day}`),
    changed ? { typed, pinned, at: (when.moment ?? begun).toISOString() } : null,
    (kept) => {
      setTyped(kept?.typed ?? opened.text);
      // A draft from before there were pins has none.
      setPinned(kept?.pinned ?? opened.pinned);
      // A note that is added to a day stays on it, whatever date its draft had.
      const addedToDay = !original && !draftKey;
      const at = kept && new Date(kept.at);
      when.setMoment(at && addedToDay && dayOf(at) !== day ? null : at);
    },
  );

  const form = useEntryForm({
    kind: 'note',
    original,
    when,
    changed,
    build: () => [
      {
        before: original,
        after: { kind: 'note', ...stampRecord(when.resolve(), original), text, pinned },
      },
    ],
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
      <Card>
        <SwitchRow
          testID="note-pin"
          label={`${t('entry.note.pin')}. ${t('entry.note.pinHint')}`}
          checked={pinned}
          onPress={() => setPinned(!pinned)}
        >
          <AppText strong>{t('entry.note.pin')}</AppText>
        </SwitchRow>
        <AppText variant="small" tone="muted" aria-hidden>
          {t('entry.note.pinHint')}
        </AppText>
      </Card>
    </EntryFrame>
  );
}
