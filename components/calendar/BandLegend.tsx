import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { ALL_BANDS, bandColours, space } from '@/constants/tokens';
import { useWording } from '@/store/hooks';
import { nameBandRange } from '@/wording/describeSummary';

const SYMBOLS = [
  ['!', 'warning'],
  ['*', 'marked'],
] as const;

export const BandLegend = memo(function BandLegend(): ReactElement {
  const { t } = useWording();
  return (
    <Card title={t('calendar.legend')}>
      <Row style={styles.bands}>
        {ALL_BANDS.map((band) => (
          <View key={band} style={styles.band}>
            <View style={[styles.swatch, { backgroundColor: bandColours[band].fill }]} />
            <AppText variant="small">{nameBandRange(band, t)}</AppText>
          </View>
        ))}
      </Row>
      {SYMBOLS.map(([symbol, meaning]) => (
        <View key={symbol} accessible style={styles.symbol}>
          <AppText variant="small" strong centred style={styles.sign}>
            {symbol}
          </AppText>
          <AppText variant="small" tone="muted" style={styles.meaning}>
            {t(`calendar.symbol.${meaning}`)}
          </AppText>
        </View>
      ))}
      <AppText variant="small" tone="muted">
        {t('calendar.colours')}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  bands: { columnGap: space.md },
  band: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  symbol: { flexDirection: 'row', gap: 6 },
  sign: { minWidth: 14 },
  meaning: { flex: 1 },
  swatch: { width: 14, height: 14, borderRadius: space.xs },
});
