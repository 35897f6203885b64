import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { openNewEntry } from '@/components/entry/openEntry';
import { Card } from '@/components/ui/Card';
import { AppText, Eyebrow } from '@/components/ui/AppText';
import { ScoreRing } from './ScoreRing';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { useLargeText } from '@/components/ui/useLargeText';
import { corner, space, typeScale } from '@/constants/tokens';
import { useAnnouncement } from '@/device/announce';
import { useTextScale } from '@/device/textSize';
import { useToday, useWording } from '@/store/hooks';
import type { EntryKind } from '@/types/entry';
import type { Day, DiaryRecords, HbiSnapshot } from '@/types/records';
import { HBI_PARTS, pointsOf, recordedPoints, scoreDay, type HbiPart } from '@/utils/hbi';
import { scoreCaveat } from '@/wording/phrases';
import { HelpLink } from './HelpLink';

const FORM_OF_PART: Record<HbiPart, EntryKind> = {
  wellBeing: 'well-being',
  pain: 'pain',
  liquidStools: 'bowel',
  mass: 'mass',
  complicationsCount: 'complications',
};

function Headline({ snapshot }: { snapshot: HbiSnapshot }): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const scale = useTextScale();
  const title = t(snapshot.date === useToday() ? 'hbi.soFar' : 'hbi.short');
  const { total } = snapshot;
  const points = pointsOf(snapshot);
  const band = t(`hbi.band.${snapshot.band}`);
  const caveat = scoreCaveat(snapshot, t);
  const spoken =
    total === null
      ? t('hbi.spokenIncomplete', { points: t('hbi.pointCount', { count: points }) })
      : t('hbi.spoken', { title, total, band });
  useAnnouncement(spoken);

  // Room for the longest caveat is always kept, so that nothing below moves after a tap.
  const stacked = useLargeText();
  const { small, heading } = typeScale;
  const room = { minHeight: (3 * small.line + (stacked ? 0 : heading.line)) * scale };
  const caveatText = (
    <AppText
      testID="hbi-caveat"
      variant="small"
      tone="muted"
      style={stacked && [styles.fullWidth, room]}
    >
      {caveat}
    </AppText>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${spoken}. ${caveat}`}
      aria-live="polite"
      aria-atomic
      style={styles.headline}
    >
      <ScoreRing snapshot={snapshot} testID={total === null ? 'hbi-points' : 'hbi-total'} />
      <View style={[styles.verdict, !stacked && room]}>
        <Eyebrow>{title}</Eyebrow>
        <AppText
          testID="hbi-band"
          variant="heading"
          tone={total === null ? 'muted' : 'text'}
          maxScale={1.5}
        >
          {band}
        </AppText>
        {!stacked && caveat !== '' && caveatText}
      </View>
      {stacked && caveatText}
    </View>
  );
}

const Part = memo(function Part(props: { part: HbiPart; points: number | null; day: Day }) {
  const { part, points, day } = props;
  const styles = useStyles();
  const { t } = useWording();
  const value = points === null ? t('hbi.notRecorded') : t('hbi.pointCount', { count: points });
  return (
    <Tap
      testID={`part-${FORM_OF_PART[part]}`}
      label={`${t(`hbi.part.${part}`)}: ${value}`}
      onPress={() => openNewEntry(FORM_OF_PART[part], day)}
      style={styles.part}
    >
      <AppText variant="subheading" tone={points === null ? 'muted' : 'accent'}>
        {points ?? '–'}
      </AppText>
      <AppText variant="caption" tone="muted">
        {t(`hbi.partShort.${part}`)}
      </AppText>
    </Tap>
  );
});

export function HbiCard({ day, records }: { day: Day; records: DiaryRecords }): ReactElement {
  const styles = useStyles();
  const snapshot = scoreDay(day, records);
  return (
    <Card testID="hbi-card" style={styles.card}>
      <Headline snapshot={snapshot} />
      <View style={styles.parts}>
        {HBI_PARTS.map((part) => (
          <Part key={part} part={part} points={recordedPoints(snapshot, part)} day={day} />
        ))}
      </View>
      <HelpLink records={records} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { padding: 0, gap: 0 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.snug,
    paddingHorizontal: space.snug,
    paddingTop: 10,
    paddingBottom: space.xs,
  },
  verdict: { flex: 1, justifyContent: 'center' },
  fullWidth: { width: '100%' },
  parts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingBottom: space.xs,
  },
  part: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: corner.sm,
    backgroundColor: palette.well,
  },
}));
