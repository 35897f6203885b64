import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { AppText } from '@/components/ui/AppText';
import { Problem } from '@/components/ui/Problem';
import { themedStyles } from '@/components/ui/theme';
import { useAction } from '@/components/ui/useAction';
import { corner, space } from '@/constants/tokens';
import { withPickedFile, type PickedFile } from '@/device/pickFile';
import { useStoreDispatch, useWording } from '@/store/hooks';

export function RestoreButton({ look }: { look: 'secondary' | 'plain' }): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const { run, problem } = useAction();
  const [percent, setPercent] = useState<number | null>(null);

  const restore = async (file: PickedFile): Promise<void> => {
    setPercent(0);
    try {
      // Loaded on demand, to keep validation off the start-up path.
      const { restoreBackup } = await import('@/store/restore');
      await dispatch(restoreBackup(file, (share) => setPercent(Math.floor(share * 19) * 5)));
    } finally {
      setPercent(null);
    }
  };

  if (percent !== null) {
    const label = t('backup.restoring', { percent });
    return (
      <View
        testID="restore-progress"
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <AppText strong centred tone="accent">
          {label}
        </AppText>
        <View style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      </View>
    );
  }
  return (
    <>
      <Button
        testID="restore"
        look={look}
        label={t('backup.restore')}
        onPress={() => run(() => withPickedFile(restore))}
      />
      <Problem message={problem?.message} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  progress: { minHeight: 50, justifyContent: 'center', gap: space.sm },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: corner.pill,
    backgroundColor: palette.line,
  },
  done: { height: '100%', backgroundColor: palette.accent },
}));
