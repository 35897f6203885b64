import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Problem } from '@/components/ui/Problem';
import { useAction } from '@/components/ui/useAction';
import { useAnnouncement } from '@/device/announce';
import { removeCopies } from '@/device/copies';
import { shareText } from '@/device/share';
import { saveToFolder, type SaveToFolder } from '@/device/userFolder';
import { useWording } from '@/store/hooks';
import type { BackupFile } from '@/types/backup';
import type { Instant } from '@/types/records';
import { dayOf } from '@/utils/days';

const MIME_TYPE = 'application/json';
const nameOf = ({ exportedAt }: BackupFile): string => `diary-backup-${dayOf(exportedAt)}.json`;

interface BackupButtonProps {
  testID: string;
  label: string;
  look?: 'secondary';
  make: () => Promise<BackupFile | undefined>;
  onArrived?: (madeAt: Instant) => Promise<void>;
}

/** Hands out a backup. After a share it asks whether the file arrived, since a cancel looks the same. */
export function BackupButton({ make, onArrived, ...button }: BackupButtonProps): ReactElement {
  const { t } = useWording();
  const sharing = useAction();
  const saving = useAction();
  const [sharedAt, setSharedAt] = useState<Instant>();
  const [outcome, setOutcome] = useState('');
  useAnnouncement(outcome);

  const share = async (): Promise<void> => {
    const file = await make();
    if (file) await shareText(nameOf(file), file.text, MIME_TYPE);
    setSharedAt(file?.exportedAt);
  };
  // After any other answer the receiving app may still be reading our copy, so the next start removes it.
  const confirmArrival = async (madeAt: Instant): Promise<void> => {
    setSharedAt(undefined);
    removeCopies(['shared']);
    await onArrived?.(madeAt);
  };
  const save = async (write: SaveToFolder): Promise<void> => {
    setOutcome('');
    const file = await make();
    if (!file || !(await write(nameOf(file), file.text, MIME_TYPE))) return;
    setOutcome(t('backup.savedToFolder'));
    await onArrived?.(file.exportedAt);
  };

  return (
    <>
      <Button busy={sharing.busy} onPress={() => sharing.run(share)} {...button} />
      <Problem message={sharing.problem?.message} />
      {saveToFolder && (
        <Button
          testID={`${button.testID}-to-folder`}
          look="secondary"
          label={t('backup.toFolder')}
          busy={saving.busy}
          onPress={() => saving.run(() => save(saveToFolder!))}
        />
      )}
      <Problem message={saving.problem?.message} />
      {outcome !== '' && (
        <AppText testID="saved-to-folder" variant="small">
          {outcome}
        </AppText>
      )}
      {sharedAt && (
        <ConfirmSheet
          title={t('backup.arrival.title')}
          confirmLabel={t('backup.arrival.yes')}
          cancelLabel={t('backup.arrival.no')}
          onConfirm={() => sharing.run(() => confirmArrival(sharedAt))}
          onCancel={() => setSharedAt(undefined)}
        >
          <AppText>{t('backup.arrival.body')}</AppText>
        </ConfirmSheet>
      )}
    </>
  );
}
