import type { ReactElement } from 'react';
import { corner, space } from '@/constants/tokens';
import { useAnnouncement } from '@/device/announce';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Revealed } from './RevealingScroll';
import { themedStyles } from './theme';

/** An error beside its field or action, scrolled into view. Renders nothing without a message. */
export function Problem({ message }: { message?: string | null }): ReactElement | null {
  const styles = useStyles();
  useAnnouncement(message ?? '');
  if (!message) return null;
  return (
    <Revealed key={message} on extent="just" testID="problem" role="alert" style={styles.problem}>
      <Icon name="alert-circle" size={18} tone="danger" />
      <AppText variant="small" tone="danger" strong style={styles.message}>
        {message}
      </AppText>
    </Revealed>
  );
}

const useStyles = themedStyles((palette) => ({
  problem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: corner.sm,
    backgroundColor: palette.dangerTint,
  },
  message: { flex: 1 },
}));
