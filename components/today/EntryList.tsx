import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { EntryPicture } from '@/components/entry/EntryPicture';
import { openStoredEntry } from '@/components/entry/openEntry';
import { AppText, Eyebrow } from '@/components/ui/AppText';
import { FixedRow } from '@/components/ui/SwipeLeft';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { themedStyles } from '@/components/ui/theme';
import { useLargeText } from '@/components/ui/useLargeText';
import { corner, space } from '@/constants/tokens';
import { deleteEntry } from '@/store/entries';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { orToast } from '@/store/toasts';
import type { Entry } from '@/types/entry';
import { formatTime } from '@/wording/dateFormats';
import { describeEntry } from '@/wording/describeEntry';
import { saysTheSame, keyOf } from '@/utils/entries';

const EntryRow = memo(
  function EntryRow({ entry }: { entry: Entry }): ReactElement {
    const styles = useStyles();
    const wording = useWording();
    const dispatch = useStoreDispatch();
    const stacked = useLargeText();
    const { title, detail } = describeEntry(entry, wording);
    const time = 'occurredAt' in entry ? formatTime(entry.occurredAt, wording) : '';
    const clock = time !== '' && (
      <AppText variant="small" tone="muted">
        {time}
      </AppText>
    );
    return (
      <SwipeToDelete
        testID="entry-row"
        label={[title, detail, time].filter(Boolean).join(', ')}
        accessibilityHint={wording.t('today.editHint')}
        onPress={() => openStoredEntry(entry)}
        onDelete={() => dispatch(orToast(deleteEntry(entry, wording)))}
        style={styles.row}
      >
        <EntryPicture of={entry} />
        <View style={styles.words}>
          <AppText strong>{title}</AppText>
          {detail !== '' && (
            <AppText
              variant="small"
              tone={entry.kind === 'bowel' && entry.blood ? 'danger' : 'muted'}
              numberOfLines={3}
            >
              {detail}
            </AppText>
          )}
          {stacked && clock}
        </View>
        {!stacked && clock}
      </SwipeToDelete>
    );
  },
  // Every save reads the whole day afresh, and only the row that changed should be drawn again.
  (previous, next) => saysTheSame(previous.entry, next.entry),
);

/** Timed entries, newest first, then what belongs to the whole day. */
export function EntryList({ entries }: { entries: Entry[] }): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const timed = entries.filter((entry) => 'occurredAt' in entry).reverse();
  const dated = entries.filter((entry) => 'date' in entry);
  return (
    <>
      <View style={styles.label}>
        <Eyebrow>{t('today.entries')}</Eyebrow>
      </View>
      {entries.length === 0 ? (
        <FixedRow>
          <AppText tone="muted" style={styles.empty}>
            {t('today.empty')}
          </AppText>
        </FixedRow>
      ) : (
        <View style={styles.list}>
          {[...timed, ...dated].map((entry) => (
            <EntryRow key={keyOf(entry)} entry={entry} />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  label: { paddingHorizontal: space.md, paddingTop: space.sm },
  empty: { paddingHorizontal: space.md },
  list: {
    gap: 1,
    overflow: 'hidden',
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.line,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.snug,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
}));
