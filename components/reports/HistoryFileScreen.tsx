import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Problem } from '@/components/ui/Problem';
import { SubScreen } from '@/components/ui/Screen';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { useHistoryQuery } from '@/store/history';
import { useWording } from '@/store/hooks';
import { FileScreen } from './FileScreen';

export function HistoryFileScreen(): ReactElement {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useHistoryQuery(undefined, { refetchOnMountOrArgChange: true });
  const item = query.data?.find((file) => file.id === id);
  if (item && !item.missing) return <FileScreen files={[item]} />;
  return (
    <SubScreen title={t('reports.history.title')}>
      {query.data ? (
        <Problem message={t('reports.history.missing')} />
      ) : (
        <LoadingOrRetry query={query} />
      )}
    </SubScreen>
  );
}
