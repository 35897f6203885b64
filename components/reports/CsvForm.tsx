import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { generateCsv } from '@/store/generate';
import { useWording } from '@/store/hooks';
import { GenerateFrame } from './GenerateFrame';

export function CsvForm(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  return (
    <GenerateFrame kind="csv" generate={(range, onStage) => generateCsv(range, wording, onStage)}>
      <Card title={t('reports.csv.contents')}>
        <AppText>{t('reports.csv.contentsBody')}</AppText>
      </Card>
    </GenerateFrame>
  );
}
