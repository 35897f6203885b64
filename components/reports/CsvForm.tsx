import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useDaysAheadQuery } from '@/store/calendar';
import { generateCsv } from '@/store/generate';
import { useToday, useWording } from '@/store/hooks';
import type { DayRange } from '@/types/records';
import { GenerateFrame } from './GenerateFrame';
import { RangeCard, usualRange } from './RangeCard';
import { useGeneration } from './useGeneration';

export function CsvForm(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const end = useDaysAheadQuery(today).data?.end;
  const [chosen, setChosen] = useState<DayRange | null>(null);
  const range = chosen ?? usualRange(today, end);
  const generation = useGeneration(range, (asked, onProgress) =>
    generateCsv(asked, wording, onProgress),
  );
  return (
    <GenerateFrame kind="csv" generation={generation}>
      <RangeCard range={range} onChange={setChosen} today={today} end={end} />
      <Card title={t('reports.csv.contents')}>
        <AppText>{t('reports.csv.contentsBody')}</AppText>
      </Card>
    </GenerateFrame>
  );
}
