import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { bandColours, corner } from '@/constants/tokens';
import type { Day, HbiSnapshot } from '@/types/records';
import { formatDay } from '@/wording/dateFormats';
import { marksOf } from '@/utils/hbi';
import { scoreCaveat, type Wording } from '@/wording/phrases';

export const DAY_WIDTH = `${100 / 7}%` as const;

interface DayCellProps {
  day: Day;
  today: Day;
  snapshot: HbiSnapshot | undefined;
  /** Given only while two days are being picked. */
  chosen: boolean | undefined;
  wording: Wording;
  onChoose: (day: Day) => void;
}

function spokenDay({ day, today, snapshot, wording: { t, locale } }: DayCellProps): string {
  const date = formatDay(day, 'dayMonth', locale);
  if (!snapshot) return t('calendar.day.blank', { date });
  if (snapshot.total === null) return t('calendar.day.incomplete', { date });
  const spoken = t('calendar.day.scored', {
    date,
    title: t(day === today ? 'hbi.soFar' : 'hbi.short'),
    total: snapshot.total,
    band: t(`hbi.band.${snapshot.band}`).toLowerCase(),
  });
  return [spoken, scoreCaveat(snapshot, t)].filter(Boolean).join('. ');
}

function scoreText(snapshot: HbiSnapshot): string {
  if (snapshot.total === null) return '–';
  return `${snapshot.total}${marksOf(snapshot).length > 0 ? '*' : ''}`;
}

export function DayCell(props: DayCellProps): ReactElement {
  const { day, today, snapshot, chosen, onChoose } = props;
  const styles = useStyles();
  const colours = snapshot && bandColours[snapshot.band];
  const ink = colours && { color: colours.ink };
  return (
    <Tap
      testID={`day-${day}`}
      role={chosen === undefined ? 'button' : 'checkbox'}
      checked={chosen}
      label={spokenDay(props)}
      disabled={day > today}
      onPress={() => onChoose(day)}
      style={[styles.cell, day === today && styles.today, chosen && styles.chosen]}
    >
      <View style={[styles.tile, colours && { backgroundColor: colours.fill }]}>
        <AppText variant="caption" strong={day === today} maxScale={1.5} style={ink}>
          {Number(day.slice(8))}
        </AppText>
        {snapshot && (
          <AppText strong maxScale={1.3} style={ink}>
            {scoreText(snapshot)}
          </AppText>
        )}
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: {
    width: DAY_WIDTH,
    minHeight: 52,
    padding: 1,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: corner.sm + 2.5,
  },
  today: { borderColor: palette.text },
  chosen: { padding: 0, borderWidth: 4, borderColor: palette.accent, borderRadius: corner.md },
  tile: { flexGrow: 1, alignItems: 'center', paddingVertical: 4, borderRadius: corner.sm },
}));
