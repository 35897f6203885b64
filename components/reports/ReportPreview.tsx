import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { useWording } from '@/store/hooks';
import type { GeneratedFile } from '@/types/records';
import { describeFile } from './describeFile';
import { FileBadge } from './FileBadge';

/** A phone shows the pages themselves in the system's print preview. */
export function ReportPreview({ file }: { file: GeneratedFile }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  return (
    <Card testID="report-preview">
      <FileBadge kind="pdf" />
      <AppText variant="subheading">{t('reports.file.ready')}</AppText>
      <AppText>{t('reports.file.readyBody')}</AppText>
      <AppText variant="small" tone="muted">
        {describeFile(file, wording).created}
      </AppText>
    </Card>
  );
}
