import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useDaysAheadQuery } from '@/store/api';
import { generateCsv } from '@/store/generate';
import { useToday, useWording } from '@/store/hooks';
import { rangeOfDates, USUAL_DATES } from '@/utils/ranges';
import { GenerateFrame } from './GenerateFrame';
import { RangeCard } from './RangeCard';
import { useFileForm } from './useFileForm';

export function CsvForm(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const lastAhead = useDaysAheadQuery(useToday()).data?.end;
  const form = useFileForm(USUAL_DATES, (dates, today, onProgress) =>
    generateCsv(rangeOfDates(dates, today, lastAhead), wording, onProgress),
  );
  return (
    <GenerateFrame kind="csv" form={form}>
      <RangeCard dates={form.fields} onChange={form.change} lastAhead={lastAhead} />
      <Card title={t('reports.csv.contents')}>
        <AppText>{t('reports.csv.contentsBody')}</AppText>
      </Card>
    </GenerateFrame>
  );
}
