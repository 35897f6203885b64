import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { makeBackup, noteBackup } from '@/store/backup';
import { useStoreDispatch, useStoreSelector, useWording } from '@/store/hooks';
import { formatDay, formatTime } from '@/wording/dateFormats';
import { dayOf } from '@/utils/days';
import { BackupButton } from './BackupButton';
import { BackupNudge } from './BackupNudge';
import { RestoreButton } from './RestoreButton';

export function BackupCard(): ReactElement {
  const wording = useWording();
  const { t, locale } = wording;
  const dispatch = useStoreDispatch();
  const last = useStoreSelector((state) => state.settings.lastBackupAt);
  return (
    <Card title={t('backup.title')}>
      <AppText testID="last-backup" strong>
        {last
          ? t('backup.last', {
              day: formatDay(dayOf(last), 'medium', locale),
              time: formatTime(last, wording),
            })
          : t('backup.never')}
      </AppText>
      <BackupNudge plain />
      <AppText variant="small" tone="muted">
        {t('backup.about')}
      </AppText>
      <BackupButton
        testID="backup"
        label={t('backup.make')}
        make={() => dispatch(makeBackup())}
        onArrived={(madeAt) => dispatch(noteBackup(madeAt))}
      />
      <RestoreButton look="secondary" />
    </Card>
  );
}
