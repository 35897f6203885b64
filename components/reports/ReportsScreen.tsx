import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { TabScreen } from '@/components/ui/Screen';
import { useWording } from '@/store/hooks';
import { FileBadge } from './FileBadge';
import { History } from './History';

export function ReportsScreen(): ReactElement {
  const { t } = useWording();
  return (
    <TabScreen title={t('common.tab.reports')}>
      <Card>
        <LinkRow
          testID="new-pdf"
          title={t('reports.pdf.title')}
          detail={t('reports.pdf.detail')}
          leading={<FileBadge kind="pdf" />}
          onPress={() => router.push('/report/new-pdf')}
        />
        <LinkRow
          testID="export-csv"
          title={t('reports.csv.title')}
          detail={t('reports.csv.detail')}
          leading={<FileBadge kind="csv" />}
          onPress={() => router.push('/report/export-csv')}
        />
      </Card>
      <History />
    </TabScreen>
  );
}
