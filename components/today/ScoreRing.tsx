import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scoreRing } from '@/charts/ring';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { usePalette } from '@/components/ui/theme';
import { bandColours } from '@/constants/tokens';
import { useToday, useWording } from '@/store/hooks';
import type { HbiSnapshot } from '@/types/records';
import { pointsSoFar, standingOf } from '@/utils/hbi';

interface ScoreRingProps {
  snapshot: HbiSnapshot;
  testID: string;
  size: number;
}

/** A day's points in its band's colour. They are grey while incomplete, and for a low score. */
export function ScoreRing({ snapshot, testID, size }: ScoreRingProps): ReactElement {
  const { t } = useWording();
  const { outline, track } = usePalette();
  const points = pointsSoFar(snapshot);
  const standing = standingOf(snapshot, useToday());
  const grey = standing === 'incomplete' || standing === 'low';
  return (
    <View>
      <Picture
        svg={scoreRing(points, grey ? outline : bandColours[standing].fill, track)}
        width={size}
      />
      <View style={styles.inside}>
        <AppText
          testID={testID}
          variant="title"
          style={size > 90 && styles.largeFigure}
          tone={grey ? 'muted' : 'text'}
          maxScale={1}
        >
          {points ?? '–'}
        </AppText>
        <AppText variant="small" tone="muted" maxScale={1} style={styles.unit}>
          {t('hbi.short')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  largeFigure: { fontSize: 40, lineHeight: 46 },
  unit: { marginTop: -4 },
  inside: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
