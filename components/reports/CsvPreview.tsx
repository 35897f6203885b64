import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { firstRows } from '@/reports/csv/file';
import { useFileTextQuery } from '@/store/history';
import { useWording } from '@/store/hooks';
import type { GeneratedFile } from '@/types/records';

/** A taste of the data, and the whole key. */
const ROWS_SHOWN = { data: 25, key: 100 };

/** A row is a paragraph, since fifteen columns do not fit a phone. Its first cells are the title. */
export function CsvPreview({ file }: { file: GeneratedFile }): ReactElement {
  const { t } = useWording();
  const query = useFileTextQuery(file.path);
  const isKey = file.kind === 'csv_key';
  const count = ROWS_SHOWN[isKey ? 'key' : 'data'];
  const start = useMemo(() => firstRows(query.data ?? '', count), [query.data, count]);
  if (query.data === undefined) return <LoadingOrRetry query={query} />;

  const [header, ...rows] = start.rows;
  const titleCells = isKey ? 2 : 3;
  const named = (cell: string, column: number): string =>
    cell && !isKey ? `${header[column]}: ${cell}` : cell;
  const line = (cells: string[]): string => cells.filter(Boolean).join(' · ');
  return (
    <Card testID="csv-preview">
      <AppText variant="small" tone="muted">
        {t(start.more ? 'reports.file.firstRows' : 'reports.file.rows', { count: rows.length })}
      </AppText>
      {rows.map((row, index) => (
        <View key={index}>
          <AppText variant="small" strong>
            {line(row.slice(0, titleCells))}
          </AppText>
          <AppText variant="small">{line(row.map(named).slice(titleCells))}</AppText>
        </View>
      ))}
    </Card>
  );
}
