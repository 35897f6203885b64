import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/ui/Screen';

export default function CalendarRoute(): ReactElement {
  return <TabScreen title={useTranslation().t('common.tab.calendar')}>{null}</TabScreen>;
}
