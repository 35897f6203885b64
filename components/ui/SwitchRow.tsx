import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { space } from '@/constants/tokens';
import { outOfReach } from './outOfReach';
import { Tap, type TapProps } from './Tap';
import { usePalette } from './theme';

interface SwitchRowProps extends Pick<TapProps, 'testID' | 'label' | 'onPress'> {
  checked: boolean;
  children?: ReactNode;
}

/** The system's switch after its words. The whole row is the one control. */
export function SwitchRow({ children, ...tap }: SwitchRowProps): ReactElement {
  const { accent, outline, switchThumb } = usePalette();
  return (
    <Tap role="switch" style={styles.row} {...tap}>
      {children && <View style={styles.words}>{children}</View>}
      <View {...outOfReach(true)} style={styles.picture}>
        <Switch
          value={tap.checked}
          trackColor={{ true: accent, false: outline }}
          thumbColor={switchThumb}
        />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  picture: { pointerEvents: 'none' },
  words: { flex: 1 },
});
