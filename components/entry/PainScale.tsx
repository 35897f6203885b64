import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { painFace } from '@/art/faces';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { Revealed } from '@/components/ui/RevealingScroll';
import { useScheme } from '@/components/ui/theme';
import { useLargeText } from '@/components/ui/useLargeText';
import { PAIN_SCORES, type PainScore } from '@/constants/scales';
import { space } from '@/constants/tokens';
import { tick } from '@/device/haptics';
import { useWording } from '@/store/hooks';
import { painLevelOf } from '@/utils/hbi';
import { speakPain } from '@/wording/describeEntry';
import { NumberKeys } from './NumberKeys';
import { PainSlider } from './PainSlider';

interface PainScaleProps {
  value: PainScore | null;
  onChange: (score: PainScore) => void;
}

const NumberButtons = memo(function NumberButtons(props: PainScaleProps) {
  const { t } = useWording();
  return (
    <NumberKeys
      name="pain"
      label={t('entry.pain.question')}
      numbers={PAIN_SCORES}
      speak={(score) => speakPain(score, t)}
      {...props}
    />
  );
});

/** The face, its words, the slider and the numbers. A drag stays in here until it is released. */
export function PainScale({
  value,
  onChange,
  reveal,
}: PainScaleProps & { reveal: boolean }): ReactElement {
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
        <Picture svg={painFace(score, scheme)} width={102} />
        <View style={stacked ? styles.wordsBelow : styles.words}>
          <AppText testID="pain-level" variant="heading" maxScale={1.6}>
            {level || t('entry.pain.blank')}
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
      <PainSlider
        label={t('entry.pain.slider')}
        spoken={score === null ? t('entry.pain.blank') : speakPain(score, t)}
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
      <Revealed on={reveal}>
        <NumberButtons value={value} onChange={onChange} />
      </Revealed>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.snug, gap: space.xs },
  reading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stacked: { flexDirection: 'column' },
  words: { flex: 1 },
  // Tall enough for the longest wording, so that the slider stays under the thumb.
  wordsBelow: { width: '100%', minHeight: 192 },
});
