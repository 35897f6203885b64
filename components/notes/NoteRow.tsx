import { memo, type ReactElement } from 'react';
import { openStoredEntry } from '@/components/entry/openEntry';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { space } from '@/constants/tokens';
import { useToday, useWording } from '@/store/hooks';
import type { Note } from '@/types/records';
import { dayOf } from '@/utils/days';
import { formatTime } from '@/wording/dateFormats';
import { nameDay } from '@/wording/phrases';

const MOST_LINES = 4;

/** The start of a note, which opens it. */
export const NoteRow = memo(function NoteRow(props: { note: Note; testID: string }): ReactElement {
  const styles = useStyles();
  const wording = useWording();
  const { occurredAt, text, pinned } = props.note;
  const day = nameDay(dayOf(occurredAt), useToday(), wording);
  const when = `${day}, ${formatTime(occurredAt, wording)}`;
  const pin = wording.t('insights.notes.pinned');
  return (
    <Tap
      testID={props.testID}
      label={`${pinned ? `${pin}. ` : ''}${when}: ${text}`}
      onPress={() => openStoredEntry({ kind: 'note', ...props.note })}
      style={styles.note}
    >
      <Row style={styles.head}>
        <AppText variant="small" tone="muted" style={styles.when}>
          {when}
        </AppText>
        {pinned && (
          <Row style={styles.head}>
            <Icon name="pin" size={15} tone="accent" />
            <AppText variant="small" tone="accent" strong>
              {pin}
            </AppText>
          </Row>
        )}
      </Row>
      <AppText numberOfLines={MOST_LINES}>{text}</AppText>
    </Tap>
  );
});

const useStyles = themedStyles((palette) => ({
  note: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: palette.line },
  head: { gap: 2 },
  when: { flexGrow: 1, flexShrink: 1 },
}));
