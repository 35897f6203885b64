import { memo, type ReactElement } from 'react';
import { openDay } from '@/components/calendar/openDay';
import { NEW_NOTE_DRAFT, openUnsavedNote } from '@/components/entry/openEntry';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { useDaysAheadQuery } from '@/store/api';
import { useDraftKeysQuery } from '@/store/drafts';
import { useToday, useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { shortDate } from '@/wording/phrases';

/** Leads to the next day that has entries, after today or after a day that is later still. */
export function LaterEntries({ after }: { after: Day }): ReactElement | null {
  const { t, locale } = useWording();
  const today = useToday();
  const next = useDaysAheadQuery(after).currentData?.start;
  if (!next) return null;
  return (
    <Card>
      <LinkRow
        testID="later-entries"
        title={t(after === today ? 'today.laterEntries' : 'today.laterStill')}
        detail={shortDate(next, today, locale)}
        onPress={() => openDay(next)}
      />
    </Card>
  );
}

/** What the user could not find by stepping through the days. Usually nothing. */
export const LooseEnds = memo(function LooseEnds(): ReactElement {
  const { t } = useWording();
  const draftKeys = useDraftKeysQuery(NEW_NOTE_DRAFT).data ?? [];
  return (
    <>
      {draftKeys.map((key) => (
        <Card key={key}>
          <LinkRow
            testID="unsaved-note"
            title={t('today.unsavedNote')}
            detail={t('today.unsavedNoteHint')}
            onPress={() => openUnsavedNote(key)}
          />
        </Card>
      ))}
      <LaterEntries after={useToday()} />
    </>
  );
});
