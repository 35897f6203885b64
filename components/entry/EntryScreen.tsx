import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactElement } from 'react';
import { UnknownLink } from '@/components/navigation/UnknownLink';
import { AppText } from '@/components/ui/AppText';
import { SubScreen } from '@/components/ui/Screen';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { ENTRY_KINDS } from '@/constants/kinds';
import { useDayQuery } from '@/store/api';
import { useToday, useWording } from '@/store/hooks';
import type { Entry, EntryKind } from '@/types/entry';
import { isDay } from '@/utils/days';
import { entriesOf, keyOf } from '@/utils/entries';
import { BowelForm } from './BowelForm';
import { DailyForm } from './DailyForm';
import { NoteForm } from './NoteForm';
import type { EntryParams } from './openEntry';
import { PainForm } from './PainForm';
import type { FormProps } from './useEntryForm';
import { WeightForm } from './WeightForm';

const FORMS: { [Kind in EntryKind]: ComponentType<FormProps<Kind>> } = {
  bowel: BowelForm,
  pain: PainForm,
  'well-being': (props) => <DailyForm kind="well-being" {...props} />,
  complications: (props) => <DailyForm kind="complications" {...props} />,
  mass: (props) => <DailyForm kind="mass" {...props} />,
  signs: (props) => <DailyForm kind="signs" {...props} />,
  'no-movement': BowelForm,
  weight: WeightForm,
  note: NoteForm,
};

/** Opens the form that the route names, on the entry that it names, if any. */
export function EntryScreen(): ReactElement {
  const { t } = useWording();
  const { kind, edit, ...params } = useLocalSearchParams<EntryParams>();
  const today = useToday();
  const [day] = useState(params.day && isDay(params.day) ? params.day : today);

  // Kept once found, because saving or deleting it changes the day while the form closes.
  const [original, setOriginal] = useState<Entry | null>(null);
  const query = useDayQuery(day, { skip: !edit || original !== null });
  const found =
    query.currentData &&
    entriesOf(query.currentData.records).find(
      (entry) => entry.kind === kind && keyOf(entry) === edit,
    );
  if (found && !original) setOriginal(found);

  if (kind === 'checks') return <DailyForm kind={kind} day={day} original={null} />;
  if (!ENTRY_KINDS.includes(kind)) return <UnknownLink />;
  if (edit && !original) {
    return (
      <SubScreen title={t(`entry.kind.${kind}`)}>
        {query.currentData ? (
          <AppText tone="muted">{t('entry.gone')}</AppText>
        ) : (
          <LoadingOrRetry query={query} />
        )}
      </SubScreen>
    );
  }
  const Form = FORMS[kind] as ComponentType<FormProps<EntryKind>>;
  return <Form {...params} day={day} original={original} />;
}
