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
  // A data file that has just been made comes with its key.
  const { id, with: companionId } = useLocalSearchParams<{ id: string; with?: string }>();
  const query = useHistoryQuery();
  const item = query.data?.find((file) => file.id === id);
  const companions = query.data?.filter((file) => file.id === companionId) ?? [];
  if (item && !item.missing) return <FileScreen files={[item, ...companions]} />;
  return (
    <SubScreen title={t('reports.history.title')}>
      {query.data && !query.isFetching ? (
        <Problem message={t('reports.history.missing')} />
      ) : (
        <LoadingOrRetry query={query} />
      )}
    </SubScreen>
  );
}
