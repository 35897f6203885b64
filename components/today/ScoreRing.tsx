import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scoreRing } from '@/charts/ring';
import type { HbiSnapshot } from '@/types/records';
import { pointsOf } from '@/utils/hbi';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';

/** A day's total in its band's colour, or in grey the points of an incomplete day. */
export function ScoreRing(props: { snapshot: HbiSnapshot; testID: string }): ReactElement {
  const { snapshot, testID } = props;
  const points = pointsOf(snapshot);
  return (
    <View>
      <Picture svg={scoreRing(points, snapshot.band)} width={76} />
      <View style={styles.inside}>
        <AppText
          testID={testID}
          variant="title"
          tone={snapshot.total === null ? 'muted' : 'text'}
          maxScale={1.3}
        >
          {points}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inside: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
