import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TORSO_SIZE } from '@/art/torso';
import { space } from '@/constants/tokens';
import { useWording } from '@/store/hooks';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';

/** Fits a card on a 320-point screen. */
const WIDTH = 254;
export const TORSO_SCALE = WIDTH / TORSO_SIZE.width;

interface TorsoProps {
  svg: string;
  faded?: boolean;
  /** Lies over the picture. */
  children?: ReactNode;
}

/** A torso picture under its "Your right" and "Your left". */
export function Torso({ svg, faded, children }: TorsoProps): ReactElement {
  const { t } = useWording();
  return (
    <View style={styles.figure}>
      <View style={styles.sides}>
        {(['yourRight', 'yourLeft'] as const).map((side) => (
          <AppText key={side} testID={side} variant="small" tone="muted" strong maxScale={1.6}>
            {t(`scales.${side}`)}
          </AppText>
        ))}
      </View>
      <View style={faded && styles.faded}>
        <Picture svg={svg} width={WIDTH} height={TORSO_SIZE.height * TORSO_SCALE} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { width: WIDTH, alignSelf: 'center', gap: space.xs },
  sides: { flexDirection: 'row', justifyContent: 'space-between' },
  faded: { opacity: 0.45 },
});
