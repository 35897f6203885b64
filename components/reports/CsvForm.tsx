import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { generateCsv } from '@/store/generate';
import { useWording } from '@/store/hooks';
import { GenerateFrame } from './GenerateFrame';

export function CsvForm(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  return (
    <GenerateFrame kind="csv" generate={(range, onStage) => generateCsv(range, wording, onStage)}>
      <Card title={t('reports.csv.contents')}>
        <Copy>{t('reports.csv.contentsBody')}</Copy>
      </Card>
    </GenerateFrame>
  );
}
