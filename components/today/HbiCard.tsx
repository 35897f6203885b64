import isEqual from 'fast-deep-equal';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText, Eyebrow } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Tap } from '@/components/ui/Tap';
import { useLargeText } from '@/components/ui/useLargeText';
import { space, TOUCH_TARGET, typeScale } from '@/constants/tokens';
import { useChangeAnnouncement } from '@/device/announce';
import { useTextScale } from '@/device/textSize';
import { useToday, useWording } from '@/store/hooks';
import type { Day, HbiSnapshot } from '@/types/records';
import { pointsOf, pointsSoFar } from '@/utils/hbi';
import { nameStanding, scoreCaveat } from '@/wording/phrases';
import { HelpLink } from './HelpLink';
import { ScoreRing } from './ScoreRing';
import { YesterdayLink } from './YesterdayLink';

const { small, body, heading } = typeScale;
/** The tallest that the words get, which is always kept so that nothing below moves after a tap. */
const WORDS_HEIGHT = 3 * small.line + heading.line + body.line;
const WORDS_MAX_SCALE = 1.7;

const openScales = (): void => router.push('/scales');

/** An unfinished day leads with its points, and names its band second. */
function Verdict({ snapshot }: { snapshot: HbiSnapshot }): ReactElement {
  const { t } = useWording();
  const today = useToday();
  const unfinished = snapshot.date >= today;
  const { total } = snapshot;
  const points = pointsSoFar(snapshot);
  const band = nameStanding(snapshot, today, t);
  const soFar = points === null ? t('today.score.noScore') : t('today.score.soFar', { points });
  const caveat = scoreCaveat(snapshot, t);
  const title = t(unfinished ? 'hbi.soFar' : 'hbi.short');
  const spoken =
    total === null
      ? t('hbi.spokenIncomplete', { points: t('hbi.pointCount', { count: pointsOf(snapshot) }) })
      : t('hbi.spoken', { title, total, band });
  useChangeAnnouncement(spoken);

  return (
    <View
      accessible
      role="group"
      aria-label={`${spoken}. ${caveat}`}
      aria-live="polite"
      aria-atomic
    >
      <AppText
        testID={unfinished ? 'hbi-headline' : 'hbi-band'}
        variant="heading"
        tone={total === null && !unfinished ? 'muted' : 'text'}
        maxScale={WORDS_MAX_SCALE}
      >
        {unfinished ? soFar : band}
      </AppText>
      {unfinished && total !== null && (
        <AppText testID="hbi-band" maxScale={WORDS_MAX_SCALE}>
          {band}
        </AppText>
      )}
      {caveat !== '' && (
        <AppText testID="hbi-caveat" variant="small" tone="muted" maxScale={WORDS_MAX_SCALE}>
          {unfinished && total === null ? (
            <>
              <Text testID="hbi-band">{band}</Text>. {caveat}
            </>
          ) : (
            caveat
          )}
        </AppText>
      )}
    </View>
  );
}

interface HbiCardProps {
  snapshot: HbiSnapshot;
  onOpenDay: (day: Day) => void;
}

export const HbiCard = memo(function HbiCard({ snapshot, onOpenDay }: HbiCardProps): ReactElement {
  const { t } = useWording();
  const today = useToday();
  const stacked = useLargeText();
  const scale = Math.min(useTextScale(), WORDS_MAX_SCALE);
  const minHeight = WORDS_HEIGHT * scale + TOUCH_TARGET + (stacked ? space.lg : 0);
  return (
    <Card testID="hbi-card" style={styles.card}>
      <View style={[styles.score, stacked && styles.stacked]}>
        <Tap testID="about-scales" role="link" label={t('today.score.about')} onPress={openScales}>
          <ScoreRing
            large
            snapshot={snapshot}
            testID={snapshot.total === null ? 'hbi-points' : 'hbi-total'}
          />
        </Tap>
        <View style={[styles.words, stacked ? styles.below : styles.beside, { minHeight }]}>
          <Eyebrow>{t('today.score.title')}</Eyebrow>
          <Verdict snapshot={snapshot} />
          {snapshot.date === today && <YesterdayLink today={today} onOpen={onOpenDay} />}
        </View>
      </View>
      <HelpLink signs={snapshot.warningSigns} />
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  score: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.snug,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingTop: space.sm,
  },
  stacked: { flexDirection: 'column' },
  words: { justifyContent: 'center' },
  beside: { flex: 1 },
  below: { alignSelf: 'stretch' },
});
