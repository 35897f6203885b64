import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { HBI_BANDS } from '@/constants/scales';
import { bandColours, space } from '@/constants/tokens';
import { useWording } from '@/store/hooks';
import { nameBandRange } from '@/wording/describeSummary';

const BANDS = [...HBI_BANDS.map(({ name }) => name), 'incomplete' as const];

export const BandLegend = memo(function BandLegend(): ReactElement {
  const { t } = useWording();
  return (
    <Card title={t('calendar.legend')}>
      <Row style={styles.bands}>
        {BANDS.map((band) => (
          <View key={band} style={styles.band}>
            <View style={[styles.swatch, { backgroundColor: bandColours[band].fill }]} />
            <AppText variant="small">
              {band === 'incomplete' ? t('hbi.band.incomplete') : nameBandRange(band, t)}
            </AppText>
          </View>
        ))}
      </Row>
      <AppText variant="small" tone="muted">
        {`${t('calendar.blank')}\n${t('calendar.marked')}`}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  bands: { columnGap: space.md },
  band: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 14, borderRadius: space.xs },
});
