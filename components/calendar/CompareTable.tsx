import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { AppText, Eyebrow } from '@/components/ui/AppText';
import { ScoreRing } from '@/components/today/ScoreRing';
import { themedStyles } from '@/components/ui/theme';
import { space } from '@/constants/tokens';
import { useToday, useWording } from '@/store/hooks';
import type { DiaryDay } from '@/types/records';
import { describePart } from '@/wording/describePart';
import { HBI_PARTS, recordedPoints, type HbiPart } from '@/utils/hbi';
import { explainScore, nameScore } from '@/wording/describeScore';
import { capitalise, shortDate } from '@/wording/phrases';

/** Half a small screen holds "Incomplete" up to this size of text. */
const HALF_WIDTH_SCALE = 1.5;

function Total({ day, snapshot }: DiaryDay): ReactElement {
  const styles = useStyles();
  const { t, locale } = useWording();
  const today = useToday();
  const caveat = explainScore(snapshot, today, t);
  return (
    <View accessible testID={`total-${day}`} style={[styles.side, styles.total]}>
      <AppText strong centred maxScale={HALF_WIDTH_SCALE}>
        {shortDate(day, today, locale)}
      </AppText>
      <ScoreRing snapshot={snapshot} testID="compare-total" size={88} />
      <AppText strong centred maxScale={HALF_WIDTH_SCALE}>
        {nameScore(snapshot, today, t)}
      </AppText>
      {caveat !== '' && (
        <AppText variant="small" tone="muted" centred maxScale={HALF_WIDTH_SCALE}>
          {caveat}
        </AppText>
      )}
    </View>
  );
}

function Points({ part, day, snapshot, records }: DiaryDay & { part: HbiPart }): ReactElement {
  const styles = useStyles();
  const { t, locale } = useWording();
  const date = shortDate(day, useToday(), locale);
  const points = recordedPoints(snapshot, part);
  const value = points === null ? t('hbi.notRecorded') : t('hbi.pointCount', { count: points });
  const detail = describePart(part, { day, snapshot, records }, t);
  return (
    <View
      accessible
      role="group"
      testID={`${part}-${day}`}
      aria-label={[date, value, detail].filter(Boolean).join(', ')}
      style={styles.side}
    >
      <AppText
        strong={points !== null}
        tone={points === null ? 'muted' : 'text'}
        centred
        maxScale={HALF_WIDTH_SCALE}
      >
        {capitalise(value)}
      </AppText>
      {detail !== '' && (
        <AppText variant="small" tone="muted" centred maxScale={HALF_WIDTH_SCALE}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

/** A column for each day: its total, then the five parts that make it up. */
export function CompareTable({ days }: { days: DiaryDay[] }): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <Card testID="comparison" style={styles.table}>
      <View style={styles.sides}>
        {days.map((day) => (
          <Total key={day.day} {...day} />
        ))}
      </View>
      {HBI_PARTS.map((part) => (
        <View key={part} style={styles.part}>
          <Eyebrow>{t(`hbi.part.${part}`)}</Eyebrow>
          <View style={styles.sides}>
            {days.map((day) => (
              <Points key={day.day} part={part} {...day} />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  table: { paddingHorizontal: space.sm },
  sides: { flexDirection: 'row', alignSelf: 'stretch', gap: space.sm },
  side: { flex: 1, alignItems: 'center' },
  total: { gap: space.xs },
  part: {
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
}));
