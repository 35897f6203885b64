import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { torsoPicture } from '@/art/torso';
import { AppText } from '@/components/ui/AppText';
import { useScheme } from '@/components/ui/theme';
import { Torso } from '@/components/entry/Torso';
import { useWording } from '@/store/hooks';
import type { PainSummary } from '@/types/summary';
import { describePainRegions } from '@/wording/describeSummary';

export function PainMap({ pain }: { pain: PainSummary }): ReactElement {
  const { t } = useWording();
  const scheme = useScheme();
  const regions = describePainRegions(pain, t);
  return (
    <View testID="pain-map" style={styles.map}>
      <AppText variant="small" strong>
        {t('insights.heading.regions')}
      </AppText>
      {regions !== '' && <Torso svg={torsoPicture({ scheme, counts: pain.byRegion })} />}
      <AppText testID="pain-regions" variant="small" tone="muted">
        {regions || t('insights.noRegions')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ map: { gap: 2 } });
