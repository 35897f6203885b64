import isEqual from 'fast-deep-equal';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Tap } from '@/components/ui/Tap';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useLargeText } from '@/components/ui/useLargeText';
import { useLettersPerLine } from '@/components/ui/useLettersPerLine';
import { space, TOUCH_TARGET, typeScale } from '@/constants/tokens';
import { useChangeAnnouncement } from '@/device/announce';
import { useTextScale } from '@/device/textSize';
import { useToday, useWording } from '@/store/hooks';
import type { Day, HbiSnapshot } from '@/types/records';
import { explainScore, nameScore, speakScore } from '@/wording/describeScore';
import { HelpLink } from './HelpLink';
import { ScoreRing } from './ScoreRing';
import { YesterdayLink } from './YesterdayLink';

const WORDS_MAX_SCALE = 1.7;
const LARGEST_RING = 108;
const SMALLEST_RING = 80;
/** What the margins and one line on yesterday take of the screen's width. */
const BESIDE_RING = 264;
/** In letters: a low score with no pain, stools or complications recorded. */
const LONGEST_CAVEAT = 88;

const openScales = (): void => router.push('/scales');

function ScoreWords({ snapshot }: { snapshot: HbiSnapshot }): ReactElement {
  const { t } = useWording();
  const today = useToday();
  const narrow = useIsNarrow();
  const centred = useLargeText();
  const caveat = explainScore(snapshot, today, t);
  const spoken = speakScore(snapshot, today, t);
  useChangeAnnouncement(spoken);
  return (
    <View
      accessible
      role="group"
      aria-label={`${spoken}. ${caveat}`}
      aria-live="polite"
      aria-atomic
      style={styles.words}
    >
      <AppText
        testID="hbi-band"
        centred={centred}
        variant={narrow ? 'subheading' : 'heading'}
        maxScale={WORDS_MAX_SCALE}
      >
        {nameScore(snapshot, today, t)}
      </AppText>
      {caveat !== '' && (
        <AppText
          testID="hbi-caveat"
          centred={centred}
          variant="small"
          tone="muted"
          maxScale={WORDS_MAX_SCALE}
        >
          {caveat}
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
  const ring = Math.min(
    LARGEST_RING,
    Math.max(SMALLEST_RING, useWindowDimensions().width - BESIDE_RING),
  );
  const scale = Math.min(useTextScale(), WORDS_MAX_SCALE);
  // The card always keeps room for its longest words, so that no tap moves the rows.
  const lines = Math.ceil(LONGEST_CAVEAT / useLettersPerLine(stacked ? 0 : ring, WORDS_MAX_SCALE));
  const minHeight =
    (typeScale.heading.line + lines * typeScale.small.line) * scale +
    TOUCH_TARGET +
    (stacked ? space.sm : 0);
  return (
    <Card testID="hbi-card" style={styles.card}>
      <View style={[styles.score, stacked && styles.stacked]}>
        <Tap testID="about-scales" role="link" label={t('today.score.about')} onPress={openScales}>
          <ScoreRing
            size={stacked ? LARGEST_RING : ring}
            snapshot={snapshot}
            testID={snapshot.total === null ? 'hbi-points' : 'hbi-total'}
          />
        </Tap>
        <View style={[stacked ? styles.below : styles.beside, { minHeight }]}>
          <ScoreWords snapshot={snapshot} />
          {snapshot.date === today && <YesterdayLink today={today} onOpen={onOpenDay} />}
        </View>
      </View>
      <HelpLink signs={snapshot.warningSigns} brief />
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  score: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.snug,
    paddingLeft: space.snug,
    paddingRight: space.xs,
    paddingTop: space.sm,
  },
  stacked: { flexDirection: 'column' },
  words: { flexGrow: 1, justifyContent: 'center' },
  beside: { flex: 1 },
  below: { alignSelf: 'stretch' },
});
