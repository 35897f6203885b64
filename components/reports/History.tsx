import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { AppText } from '@/components/ui/AppText';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { deleteFile, useHistoryQuery } from '@/store/history';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { orToast } from '@/store/toasts';
import type { GeneratedFile } from '@/types/records';
import { describeFile } from './describeFile';
import { HistoryRow } from './HistoryRow';

export function History(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useStoreDispatch();
  // Read again on each visit, so that a file that has gone is noticed.
  const query = useHistoryQuery(undefined, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
  });
  const [doomed, setDoomed] = useState<GeneratedFile | null>(null);
  return (
    <Card title={t('reports.history.title')}>
      {(!query.data || query.isError) && <LoadingOrRetry query={query} />}
      {query.data?.length === 0 && <AppText tone="muted">{t('reports.history.empty')}</AppText>}
      {query.data?.map((item) => (
        <HistoryRow key={item.id} item={item} onDelete={() => setDoomed(item)} />
      ))}
      {doomed && (
        <ConfirmSheet
          destructive
          title={t('reports.history.deleteTitle')}
          confirmLabel={t('common.delete')}
          onCancel={() => setDoomed(null)}
          onConfirm={() => {
            setDoomed(null);
            void dispatch(orToast(deleteFile(doomed)));
          }}
        >
          <AppText tone="muted">
            {t('reports.history.deleteBody', describeFile(doomed, wording))}
          </AppText>
        </ConfirmSheet>
      )}
    </Card>
  );
}
