import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { Problem } from '@/components/ui/Problem';
import { useAction } from '@/components/ui/useAction';
import { shareBackup } from '@/store/backup';
import { useStoreDispatch, useStoreSelector, useWording } from '@/store/hooks';
import { formatDay, formatTime } from '@/wording/dateFormats';
import { dayOf } from '@/utils/days';
import { RestoreButton } from './RestoreButton';

export function BackupCard(): ReactElement {
  const wording = useWording();
  const { t, locale } = wording;
  const dispatch = useStoreDispatch();
  const last = useStoreSelector((state) => state.settings.lastBackupAt);
  const { run, busy, problem } = useAction();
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
      <AppText variant="small" tone="muted">
        {t('backup.about')}
      </AppText>
      <Button
        testID="backup"
        label={t('backup.make')}
        busy={busy}
        onPress={() => run(() => dispatch(shareBackup()))}
      />
      <Problem message={problem?.message} />
      <RestoreButton look="secondary" />
    </Card>
  );
}
