import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openStoredEntry } from '@/components/entry/openEntry';
import { AppText } from '@/components/ui/AppText';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { useLargeText } from '@/components/ui/useLargeText';
import { corner, space } from '@/constants/tokens';
import { dayOf } from '@/utils/days';
import { dateIn, describeEarlierPins, type SummaryWording } from '@/wording/describeSummary';

/** A line for each flag on the HBI chart, which opens its note. */
export function FlagLines({ wording }: { wording: SummaryWording }): ReactElement | null {
  const { t, summary } = wording;
  const styles = useStyles();
  const stacked = useLargeText();
  if (summary.flags.length === 0) return null;
  const earlier = describeEarlierPins(wording);
  return (
    <View style={styles.lines}>
      {summary.flags.map((note, at) => {
        const [number, day] = [at + 1, dateIn(wording, dayOf(note.occurredAt))];
        const text = note.text.replace(/\s+/g, ' ');
        return (
          <Tap
            key={note.id}
            testID="flag-line"
            label={t('insights.notes.flag', { number, day, text })}
            onPress={() => openStoredEntry({ kind: 'note', ...note })}
            style={[styles.line, stacked ? styles.stacked : styles.beside]}
          >
            <View style={styles.beside}>
              <AppText variant="caption" strong centred style={styles.flag}>
                {number}
              </AppText>
              <AppText variant="small" tone="muted">
                {day}
              </AppText>
            </View>
            <AppText
              variant="small"
              numberOfLines={stacked ? 2 : 1}
              style={!stacked && styles.text}
            >
              {text}
            </AppText>
          </Tap>
        );
      })}
      {earlier !== '' && (
        <AppText variant="small" tone="muted" style={[styles.line, styles.stacked]}>
          {earlier}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  lines: { borderTopWidth: 1, borderColor: palette.line },
  line: { borderBottomWidth: 1, borderColor: palette.line },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { paddingVertical: space.sm },
  // Drawn as on the chart, so that "1" and "7 Feb" are not read as "17 Feb".
  flag: {
    minWidth: 19,
    padding: 3,
    overflow: 'hidden',
    borderRadius: corner.pill,
    color: palette.surface,
    backgroundColor: palette.text,
  },
  text: { flex: 1 },
}));
