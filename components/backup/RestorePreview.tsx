import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useWording } from '@/store/hooks';
import type { RestoreCounts } from '@/types/backup';
import { describeRestore } from '@/wording/describeBackup';

interface RestorePreviewProps {
  counts: RestoreCounts;
  onConfirm: (bringBack: boolean) => void;
  onCancel: () => void;
}

export function RestorePreview({ counts, onConfirm, onCancel }: RestorePreviewProps): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const [bringBack, setBringBack] = useState(false);
  const offer = t('backup.bringBack', { count: counts.deletedHere });
  return (
    <ConfirmSheet
      title={t('backup.preview.title')}
      confirmLabel={t('backup.preview.confirm')}
      onConfirm={() => onConfirm(bringBack)}
      onCancel={onCancel}
    >
      <AppText testID="restore-preview">
        {describeRestore(counts, 'will', wording).join('\n')}
      </AppText>
      {counts.deletedHere > 0 && (
        <SwitchRow
          testID="bring-back"
          label={offer}
          checked={bringBack}
          onPress={() => setBringBack(!bringBack)}
        >
          <AppText>{offer}</AppText>
        </SwitchRow>
      )}
    </ConfirmSheet>
  );
}
