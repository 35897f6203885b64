import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { typeStyle } from '@/components/ui/AppText';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import type { HbiBand } from '@/constants/scales';
import { ALL_BANDS, bandColours, corner, fonts } from '@/constants/tokens';
import type { Day, HbiSnapshot } from '@/types/records';
import { speakDay } from '@/wording/describeCalendarDay';
import { markedScore } from '@/wording/describeScore';
import type { Wording } from '@/wording/phrases';

/** Just under a seventh, so that rounding cannot push the last day onto the next row. */
export const DAY_PERCENT = 14.28;
const DATE_SCALE = 1.5;
const SCORE_SCALE = 1.2;

interface TileProps {
  date: number;
  score: string | null;
  band: HbiBand | undefined;
  /** A day that is not over is only outlined in its band's colour. */
  unfinished: boolean;
  isToday: boolean;
  warning: boolean;
}

const DateText = memo(function DateText(props: { date: number; look: TextStyle }): ReactElement {
  return (
    <Text maxFontSizeMultiplier={DATE_SCALE} style={props.look}>
      {props.date}
    </Text>
  );
});

/** Its props are plain values, so that a turn of the month skips the days that look the same. */
const Tile = memo(function Tile(props: TileProps): ReactElement {
  const { date, score, band, unfinished, isToday, warning } = props;
  const styles = useStyles();
  const ink = band && !unfinished ? (band === 'severe' ? 'onSevere' : 'onBand') : 'onCard';
  const ground = band && (unfinished ? OUTLINES[band] : FILLS[band]);
  return (
    <View style={[styles.tile, isToday && styles.today, ground]}>
      <DateText date={date} look={isToday ? styles.todayDate : styles[`${ink}Date`]} />
      {score !== null && (
        <Text maxFontSizeMultiplier={SCORE_SCALE} style={styles[`${ink}Score`]}>
          {score}
        </Text>
      )}
      {warning && (
        <Text allowFontScaling={false} style={styles.warning}>
          !
        </Text>
      )}
    </View>
  );
});

interface DayCellProps {
  day: Day;
  today: Day;
  snapshot: HbiSnapshot | undefined;
  /** Given only while two days are being picked. */
  chosen: boolean | undefined;
  wording: Wording;
  onChoose: (day: Day) => void;
}

export function DayCell(props: DayCellProps): ReactElement {
  const { day, today, snapshot, chosen, wording, onChoose } = props;
  const styles = useStyles();
  return (
    <Tap
      testID={`day-${day}`}
      role={chosen === undefined ? 'button' : 'checkbox'}
      checked={chosen}
      label={speakDay(day, snapshot, today, wording)}
      disabled={day > today && !snapshot}
      onPress={() => onChoose(day)}
      style={chosen ? styles.chosen : styles.cell}
    >
      <Tile
        date={Number(day.slice(8))}
        score={snapshot ? markedScore(snapshot, today) : null}
        band={snapshot?.band}
        unfinished={day >= today}
        isToday={day === today}
        warning={!!snapshot?.warningSigns.length}
      />
    </Tap>
  );
}

const byBand = (property: 'backgroundColor' | 'borderColor') =>
  StyleSheet.create(
    Object.fromEntries(ALL_BANDS.map((band) => [band, { [property]: bandColours[band].fill }])),
  );
const FILLS = byBand('backgroundColor');
const OUTLINES = byBand('borderColor');

const useStyles = themedStyles((palette) => {
  // A week stays on one line, also where seven days cannot each be 44 points wide.
  const cell = { width: `${DAY_PERCENT}%`, minWidth: 0, minHeight: 52 } as const;
  const date = typeStyle('caption', DATE_SCALE);
  // Three characters may run over the tile's border, so that they do not wrap.
  const score = {
    ...typeStyle('body', SCORE_SCALE),
    fontFamily: fonts.strong,
    marginHorizontal: -3,
  };
  return {
    cell: { ...cell, padding: 2.5 },
    chosen: {
      ...cell,
      padding: 5,
      marginVertical: -2.5,
      borderRadius: corner.md,
      backgroundColor: palette.accent,
    },
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      paddingVertical: 1,
      borderWidth: 3,
      borderColor: 'transparent',
      borderRadius: corner.sm,
    },
    today: { borderColor: palette.outline, backgroundColor: palette.surface },
    todayDate: { ...date, fontFamily: fonts.strong, color: palette.accent },
    onCardDate: { ...date, color: palette.text },
    onBandDate: { ...date, color: bandColours.mild.ink },
    onSevereDate: { ...date, color: bandColours.severe.ink },
    onCardScore: { ...score, color: palette.text },
    onBandScore: { ...score, color: bandColours.mild.ink },
    onSevereScore: { ...score, color: bandColours.severe.ink },
    warning: {
      position: 'absolute',
      top: -5,
      right: -5,
      width: 14,
      overflow: 'hidden',
      borderRadius: 7,
      backgroundColor: palette.text,
      color: palette.surface,
      fontFamily: fonts.strong,
      fontSize: 10,
      lineHeight: 14,
      textAlign: 'center',
    },
  };
});
