import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useDaysAheadQuery } from '@/store/api';
import { generateCsv } from '@/store/generate';
import { useToday, useWording } from '@/store/hooks';
import type { DayRange } from '@/types/records';
import { GenerateFrame } from './GenerateFrame';
import { RangeCard, usualRange } from './RangeCard';

export function CsvForm(): ReactElement {
  const { t } = useWording();
  const today = useToday();
  const end = useDaysAheadQuery(today).data?.end;
  const [chosen, setChosen] = useState<DayRange | null>(null);
  const range = chosen ?? usualRange(today, end);
  return (
    <GenerateFrame kind="csv" request={range} generate={generateCsv}>
      <RangeCard range={range} onChange={setChosen} today={today} end={end} />
      <Card title={t('reports.csv.contents')}>
        <AppText>{t('reports.csv.contentsBody')}</AppText>
      </Card>
    </GenerateFrame>
  );
}
