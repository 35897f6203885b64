import { memo, type ReactElement } from 'react';
import { openDay } from '@/components/calendar/openDay';
import { NEW_NOTE_DRAFT, openNewEntry } from '@/components/entry/openEntry';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { useDaysAheadQuery } from '@/store/api';
import { useDraftQuery } from '@/store/drafts';
import { useToday, useWording } from '@/store/hooks';
import { shortDate } from '@/wording/phrases';

/** What the user could not find by stepping through the days. Usually nothing. */
export const LooseEnds = memo(function LooseEnds(): ReactElement | null {
  const { t, locale } = useWording();
  const today = useToday();
  const laterDay = useDaysAheadQuery(today).data?.start;
  const draft = useDraftQuery(NEW_NOTE_DRAFT).data;
  if (!laterDay && !draft) return null;
  return (
    <Card>
      {!!draft && (
        <LinkRow
          testID="unsaved-note"
          title={t('today.unsavedNote')}
          detail={t('today.unsavedNoteHint')}
          onPress={() => openNewEntry('note', today)}
        />
      )}
      {laterDay && (
        <LinkRow
          testID="later-entries"
          title={t('today.laterEntries')}
          detail={shortDate(laterDay, today, locale)}
          onPress={() => openDay(laterDay)}
        />
      )}
    </Card>
  );
});
