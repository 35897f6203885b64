import type { ReactElement } from 'react';
import { View } from 'react-native';
import { wellBeingPicture } from '@/art/weather';
import { openDay } from '@/components/calendar/openDay';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { Tap } from '@/components/ui/Tap';
import { themedStyles, useScheme } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { bandColours, corner, space } from '@/constants/tokens';
import { useTextScale } from '@/device/textSize';
import type { LastDays } from '@/utils/dayFigures';
import { pointsSoFar, standingOf } from '@/utils/hbi';
import { describeLastDay } from '@/wording/describeLastDay';
import { markedScore } from '@/wording/describeScore';
import type { SummaryWording } from '@/wording/describeSummary';

export const COLUMN_WIDTHS = { hbi: 42, stools: 46, pain: 38, wellBeing: 50 };

interface LastDayRowProps {
  row: LastDays['rows'][number];
  wording: SummaryWording;
  isTable: boolean;
}

/** One of the last days recorded, which opens that day. */
export function LastDayRow({ row, wording, isTable }: LastDayRowProps): ReactElement {
  const styles = useStyles();
  const scheme = useScheme();
  const scale = useTextScale();
  const narrow = useIsNarrow();
  const { snapshot } = row;
  const { today } = wording.summary;
  const { date, columns, warnings, details, spoken } = describeLastDay(row, wording);
  const standing = standingOf(snapshot, today);
  const { fill, ink } = bandColours[standing === 'low' ? 'incomplete' : standing];
  const column = (name: keyof typeof COLUMN_WIDTHS): { width: number } => ({
    width: COLUMN_WIDTHS[name] * scale,
  });
  return (
    <Tap
      testID="latest-day"
      label={spoken}
      onPress={() => openDay(row.day)}
      style={[styles.row, row.afterJump && styles.afterJump]}
    >
      <View style={styles.line}>
        <AppText
          variant={narrow || !isTable ? 'small' : 'body'}
          strong={!isTable}
          style={styles.date}
        >
          {date}
        </AppText>
        {!isTable && (
          <AppText variant="small" tone="muted" style={styles.label}>
            {wording.t('hbi.short')}
          </AppText>
        )}
        <AppText
          strong
          centred
          style={[
            styles.score,
            column('hbi'),
            pointsSoFar(snapshot) !== null && { backgroundColor: fill, color: ink },
          ]}
        >
          {markedScore(snapshot, today)}
        </AppText>
        {isTable && (
          <>
            <AppText centred style={column('stools')}>
              {snapshot.movements ?? '–'}
            </AppText>
            <AppText centred style={column('pain')}>
              {snapshot.peakPain ?? '–'}
            </AppText>
            <View style={[styles.picture, column('wellBeing')]}>
              {snapshot.wellBeing === null ? (
                <AppText>–</AppText>
              ) : (
                <Picture svg={wellBeingPicture(snapshot.wellBeing, scheme)} width={30} />
              )}
            </View>
          </>
        )}
      </View>
      {!isTable && <AppText variant="small">{columns}</AppText>}
      {warnings !== '' && (
        <AppText variant="small" tone="danger" strong>
          {`! ${warnings}`}
        </AppText>
      )}
      {details !== '' && (
        <AppText variant="small" tone="muted">
          {details}
        </AppText>
      )}
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingVertical: 6, borderTopWidth: 1, borderColor: palette.line },
  afterJump: { borderTopWidth: 2, borderColor: palette.outline },
  line: { minHeight: 30, flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1, paddingRight: space.xs },
  label: { paddingRight: space.xs },
  score: { paddingVertical: 2, borderRadius: corner.sm, overflow: 'hidden' },
  picture: { alignItems: 'center' },
}));
