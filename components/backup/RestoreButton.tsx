import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/components/ui/useAction';
import { removeCopies } from '@/device/copies';
import { pickFile } from '@/device/pickFile';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { readBackupFile, restore } from '@/store/restore';
import type { Backup, ItemGroup, RestoreEffects } from '@/types/backup';
import { refuseAs } from '@/utils/refusal';
import { RestorePreview } from './RestorePreview';

/** Few enough that drawing the bar costs next to nothing. It is never full before the commit. */
const PROGRESS_STEPS = 10;

export function RestoreButton({ look }: { look: 'primary' | 'secondary' | 'plain' }): ReactElement {
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const { run, problem } = useAction({ brief: true });
  const [progress, setProgress] = useState<number | null>(null);
  const [preview, setPreview] = useState<{ backup: Backup; effects: RestoreEffects } | null>(null);

  const onProgress = (share: number): void =>
    setProgress(Math.floor(share * (PROGRESS_STEPS - 1)) / PROGRESS_STEPS);

  const merge = async (load: () => Promise<Backup>, answer?: { bringBack: ItemGroup[] }) => {
    setPreview(null);
    setProgress(0);
    try {
      const backup = await load();
      const effects = await dispatch(restore({ backup, answer, onProgress }));
      setPreview(effects && { backup, effects });
    } finally {
      setProgress(null);
    }
  };

  const choose = async (): Promise<void> => {
    try {
      const file = await pickFile().catch(refuseAs('backup.pickerFailed'));
      if (file) await merge(() => readBackupFile(file));
    } finally {
      removeCopies(['picked']);
    }
  };

  return (
    <>
      <Button
        testID="restore"
        look={look}
        label={t('backup.restore')}
        onPress={() => run(choose)}
      />
      <Problem message={problem?.message} />
      {progress !== null && (
        // It covers the app, whose taps would only queue unseen behind the restore.
        <Sheet title={t('backup.restoring')}>
          <ProgressBar testID="restore-progress" label={t('backup.restoring')} share={progress} />
        </Sheet>
      )}
      {preview && (
        <RestorePreview
          effects={preview.effects}
          onConfirm={(bringBack) => run(() => merge(async () => preview.backup, { bringBack }))}
          onCancel={() => setPreview(null)}
        />
      )}
    </>
  );
}
