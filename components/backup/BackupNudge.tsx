import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Tap } from '@/components/ui/Tap';
import { UNSAVED_DAYS } from '@/constants/backup';
import { useWording } from '@/store/hooks';
import { useBackupDue } from '@/store/backupDue';

/** One quiet line, only when a backup is due. It leads to Settings unless it is `plain`. */
export function BackupNudge({ plain }: { plain?: boolean }): ReactElement | null {
  const { t } = useWording();
  if (!useBackupDue()) return null;
  const message = t('backup.nudge', { days: UNSAVED_DAYS });
  if (plain) {
    return (
      <AppText testID="backup-due" variant="small">
        {message}
      </AppText>
    );
  }
  const action = t('backup.nudgeAction');
  return (
    <Tap
      testID="backup-nudge"
      role="link"
      label={`${message} ${action}`}
      onPress={() => router.navigate('/settings')}
    >
      <AppText variant="small" tone="muted" centred>
        {message}{' '}
        <AppText variant="small" tone="accent" strong>
          {action}
        </AppText>
      </AppText>
    </Tap>
  );
}
