import { memo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { painFace } from '@/art/faces';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { Tap } from '@/components/ui/Tap';
import { themedStyles, useScheme } from '@/components/ui/theme';
import { useLargeText } from '@/components/ui/useLargeText';
import { PAIN_SCORES, type PainScore } from '@/constants/scales';
import { corner, space } from '@/constants/tokens';
import { tick } from '@/device/haptics';
import { useWording } from '@/store/hooks';
import { painLevelOf } from '@/utils/hbi';
import { PainSlider } from './PainSlider';

interface PainScaleProps {
  value: PainScore | null;
  onChange: (score: PainScore) => void;
}

const NumberButtons = memo(function NumberButtons({ value, onChange }: PainScaleProps) {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <View role="radiogroup" aria-label={t('entry.pain.question')} style={styles.numbers}>
      {PAIN_SCORES.map((score) => (
        <Tap
          key={score}
          testID={`pain-${score}`}
          role="radio"
          checked={score === value}
          label={t('entry.pain.scoreSpoken', {
            score,
            level: t(`scales.painLevel.${painLevelOf(score)}`),
          })}
          onPress={() => {
            tick();
            onChange(score);
          }}
          style={styles.number}
        >
          <View style={[styles.key, score === value && styles.chosenKey]}>
            <AppText
              variant="subheading"
              centred
              maxScale={1.5}
              tone={score === value ? 'onAccent' : 'text'}
            >
              {score}
            </AppText>
          </View>
        </Tap>
      ))}
    </View>
  );
});

/** The face, its words, the slider and the numbers. A drag stays in here until it is released. */
export function PainScale({ value, onChange }: PainScaleProps): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const scheme = useScheme();
  const stacked = useLargeText();
  const held = useRef(false);
  const [dragged, setDragged] = useState<PainScore | null>(null);
  const score = dragged ?? value;
  const level = score !== null && t(`scales.painLevel.${painLevelOf(score)}`);

  return (
    <Card testID="pain-scale" style={styles.card}>
      <View style={[styles.reading, stacked && styles.stacked]}>
        <Picture svg={painFace(score, scheme)} width={112} />
        <View style={stacked ? styles.wordsBelow : styles.words}>
          <AppText testID="pain-level" variant="heading" maxScale={1.6}>
            {level || t('entry.pain.question')}
          </AppText>
          {score !== null && (
            <AppText strong tone="accent">
              {t('entry.pain.score', { score })}
            </AppText>
          )}
          <AppText variant="small" tone="muted">
            {score === null ? t('entry.pain.prompt') : t(`scales.pain.${score}`)}
          </AppText>
        </View>
      </View>
      <View style={styles.slider}>
        <PainSlider
          label={t('entry.pain.slider')}
          spoken={level ? t('entry.pain.scoreSpoken', { score, level }) : t('hbi.notRecorded')}
          value={score}
          onGrab={() => (held.current = true)}
          onStep={(step) => {
            tick();
            if (held.current) setDragged(step);
            else onChange(step);
          }}
          onRelease={(last) => {
            held.current = false;
            setDragged(null);
            onChange(last);
          }}
        />
      </View>
      <NumberButtons value={value} onChange={onChange} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { paddingHorizontal: space.sm, paddingVertical: space.snug, gap: space.xs },
  reading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.xs,
  },
  stacked: { flexDirection: 'column' },
  words: { flex: 1 },
  // Tall enough for the longest wording, so that the slider stays under the thumb.
  wordsBelow: { width: '100%', minHeight: 192 },
  slider: { paddingHorizontal: space.sm },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  number: { width: '16.6%', height: 50, padding: 3 },
  key: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: corner.md,
    backgroundColor: palette.well,
  },
  chosenKey: { backgroundColor: palette.accent },
}));
