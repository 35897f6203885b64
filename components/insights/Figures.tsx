import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { themedStyles } from '@/components/ui/theme';
import { space } from '@/constants/tokens';
import type { insights } from '@/locales/insights';
import { useWording } from '@/store/hooks';

type Figure = keyof typeof insights.gb.figure;

/** The figures under a chart, in the order given. No change is coloured as good or bad. */
export function Figures({
  values,
}: {
  values: Partial<Record<Figure, string | number>>;
}): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <Row style={styles.figures}>
      {(Object.keys(values) as Figure[]).map((figure) => (
        <View key={figure} accessible style={styles.figure}>
          <AppText variant="small" tone="muted">
            {t(`insights.figure.${figure}`)}
          </AppText>
          <AppText strong>{values[figure]}</AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  figures: { paddingTop: space.sm, borderTopWidth: 1, borderColor: palette.line },
  figure: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
}));
