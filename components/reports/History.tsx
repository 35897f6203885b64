import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Copy } from '@/components/ui/Copy';
import { Unread } from '@/components/ui/Unread';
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
      {(!query.data || query.isError) && <Unread query={query} />}
      {query.data?.length === 0 && <Copy tone="muted">{t('reports.history.empty')}</Copy>}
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
          <Copy tone="muted">{t('reports.history.deleteBody', describeFile(doomed, wording))}</Copy>
        </ConfirmSheet>
      )}
    </Card>
  );
}
