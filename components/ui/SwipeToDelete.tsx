import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { space } from '@/constants/tokens';
import { Copy } from './Copy';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';
import { themedStyles } from './theme';

const ACTION_WIDTH = 120;

export interface SwipeToDeleteProps extends TapProps {
  onDelete: () => Promise<void>;
}

/** A row that opens on a tap and is deleted by a swipe to the left, or by a screen reader action. */
export function SwipeToDelete({ onDelete, onPress, ...tap }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, the end of a swipe also counts as a click.
  const swiping = useRef(false);
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      rightThreshold={ACTION_WIDTH * 0.6}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-outline" tone="danger" />
          <Copy variant="small" strong tone="danger" maxScale={1.3}>
            {t('common.delete')}
          </Copy>
        </View>
      )}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      // If the delete fails the row is still here, and must slide back.
      onSwipeableWillOpen={() => void onDelete().then(() => swipeable.current?.close())}
    >
      <View style={styles.ground}>
        <Tap
          once
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={onDelete}
          onPress={() => !swiping.current && onPress()}
          {...tap}
        />
      </View>
    </ReanimatedSwipeable>
  );
}

const useStyles = themedStyles((palette) => ({
  container: { backgroundColor: palette.dangerTint },
  ground: { backgroundColor: palette.surface },
  action: {
    width: ACTION_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
}));
