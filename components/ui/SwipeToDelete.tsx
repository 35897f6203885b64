import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LARGE_TEXT_SCALE, space } from '@/constants/tokens';
import { useWording } from '@/store/hooks';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SwipeLeft } from './SwipeLeft';
import { Tap, type TapProps } from './Tap';
import { themedStyles } from './theme';

function DeleteSign(): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <View aria-hidden style={styles.sign}>
      <Icon name="trash-outline" tone="danger" />
      <AppText variant="small" strong tone="danger" maxScale={LARGE_TEXT_SCALE}>
        {t('common.delete')}
      </AppText>
    </View>
  );
}

interface SwipeToDeleteProps extends TapProps {
  onDelete: () => Promise<void>;
}

/** A row that opens on a tap and is deleted by a swipe to the left, or by a screen reader action. */
export function SwipeToDelete({ onDelete, ...tap }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <SwipeLeft distance={72} behind={<DeleteSign />} style={styles.behind} onSwiped={onDelete}>
      <View style={styles.ground}>
        <Tap
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={onDelete}
          {...tap}
        />
      </View>
    </SwipeLeft>
  );
}

const useStyles = themedStyles((palette) => ({
  behind: { backgroundColor: palette.dangerTint },
  ground: { backgroundColor: palette.surface },
  sign: {
    width: 120,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
}));
