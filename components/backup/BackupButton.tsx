import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Problem } from '@/components/ui/Problem';
import { useAction } from '@/components/ui/useAction';
import { removeCopies } from '@/device/copies';
import { useWording } from '@/store/hooks';
import type { Instant } from '@/types/records';

interface BackupButtonProps {
  testID: string;
  label: string;
  look?: 'secondary';
  /** Offers a file to the share sheet, and returns when it was made. */
  share: () => Promise<Instant | undefined>;
  onArrived?: (madeAt: Instant) => Promise<void>;
}

/** Shares a backup and asks whether it arrived, since a cancelled share looks like any other. */
export function BackupButton({ share, onArrived, ...button }: BackupButtonProps): ReactElement {
  const { t } = useWording();
  const { run, busy, problem } = useAction();
  const [madeAt, setMadeAt] = useState<Instant>();
  const answer = (arrived: Instant | null): void => {
    setMadeAt(undefined);
    void run(async () => {
      // Until now, the receiving app may still have been reading our copy.
      removeCopies();
      if (arrived) await onArrived?.(arrived);
    });
  };
  return (
    <>
      <Button busy={busy} onPress={() => run(async () => setMadeAt(await share()))} {...button} />
      <Problem message={problem?.message} />
      {madeAt && (
        <ConfirmSheet
          title={t('backup.arrival.title')}
          confirmLabel={t('backup.arrival.yes')}
          cancelLabel={t('backup.arrival.no')}
          onConfirm={() => answer(madeAt)}
          onCancel={() => answer(null)}
        >
          <AppText>{t('backup.arrival.body')}</AppText>
        </ConfirmSheet>
      )}
    </>
  );
}
