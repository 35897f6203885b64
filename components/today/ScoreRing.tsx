import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scoreRing } from '@/charts/ring';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { usePalette } from '@/components/ui/theme';
import { bandColours } from '@/constants/tokens';
import { useToday, useWording } from '@/store/hooks';
import type { HbiSnapshot } from '@/types/records';
import { pointsSoFar } from '@/utils/hbi';

interface ScoreRingProps {
  snapshot: HbiSnapshot;
  testID: string;
  large?: boolean;
}

/** A day's total in its band's colour. Points that are not yet a result are grey. */
export function ScoreRing({ snapshot, testID, large }: ScoreRingProps): ReactElement {
  const { t } = useWording();
  const { outline, track } = usePalette();
  const { band, total, date } = snapshot;
  const points = pointsSoFar(snapshot);
  // A day that is not over must not look like good news.
  const unfinished = date >= useToday();
  const grey = band === 'incomplete' || (unfinished && band === 'remission');
  return (
    <View>
      <Picture
        svg={scoreRing(points, grey ? outline : bandColours[band].fill, track)}
        width={large ? 120 : 76}
      />
      <View style={styles.inside}>
        <AppText
          testID={testID}
          variant="title"
          style={large && styles.figure}
          tone={total === null ? 'muted' : 'text'}
          maxScale={1}
        >
          {points ?? '–'}
        </AppText>
        {large && (
          <AppText variant="small" tone="muted" maxScale={1.2}>
            {t('hbi.short')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { fontSize: 40, lineHeight: 46 },
  inside: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
