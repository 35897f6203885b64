import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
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
      <Copy variant="subheading">{t('reports.file.ready')}</Copy>
      <Copy>{t('reports.file.readyBody')}</Copy>
      <Copy variant="small" tone="muted">
        {describeFile(file, wording).created}
      </Copy>
    </Card>
  );
}
