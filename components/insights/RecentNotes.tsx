import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { openDay } from '@/components/calendar/openDay';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { space } from '@/constants/tokens';
import { useToday, useWording } from '@/store/hooks';
import type { Note } from '@/types/records';
import { formatTime } from '@/wording/dateFormats';
import { dayOf } from '@/utils/days';
import { nameDay } from '@/wording/phrases';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

/** Newest first, each in full. */
export function RecentNotes({ notes }: { notes: Note[] }): ReactElement {
  const styles = useStyles();
  const wording = useWording();
  const today = useToday();
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <View>
      {notes.slice(0, shown).map(({ id, occurredAt, text }) => {
        const day = dayOf(occurredAt);
        const when = `${nameDay(day, today, wording)}, ${formatTime(occurredAt, wording)}`;
        return (
          <Tap
            key={id}
            testID="recent-note"
            label={`${when}: ${text}`}
            accessibilityHint={wording.t('insights.openDay')}
            onPress={() => openDay(day)}
            style={styles.note}
          >
            <AppText variant="small" tone="muted">
              {when}
            </AppText>
            <AppText>{text}</AppText>
          </Tap>
        );
      })}
      {notes.length > shown && (
        <Button
          testID="more-notes"
          look="plain"
          label={wording.t('insights.moreNotes')}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  note: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: palette.line },
}));
