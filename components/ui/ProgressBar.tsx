import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { useWording } from '@/store/hooks';
import { AppText } from './AppText';
import { themedStyles } from './theme';

interface ProgressBarProps {
  testID: string;
  /** Names the job to a screen reader. */
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function ProgressBar({ testID, label, share }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const percent = Math.floor(share * 100);
  return (
    <View
      testID={testID}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.bar}
    >
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <AppText tone="muted">{t('common.progress', { percent })}</AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { gap: space.sm, paddingVertical: space.sm },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: corner.pill,
    backgroundColor: palette.line,
  },
  done: { height: '100%', backgroundColor: palette.accent },
}));
