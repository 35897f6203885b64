import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/LinkRow';
import { TabScreen } from '@/components/ui/Screen';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { choosePreferences } from '@/store/settings';
import { orToast } from '@/store/toasts';
import type { Settings } from '@/types/settings';
import { BackupCard } from '@/components/backup/BackupCard';
import { SettingChoice } from './SettingChoice';

function link(route: string, icon: IconName, title: string, detail?: string): ReactElement {
  return (
    <LinkRow
      testID={`open-${route}`}
      leading={<Icon name={icon} tone="accent" />}
      title={title}
      detail={detail}
      onPress={() => router.push(`/${route}`)}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const change = (patch: Partial<Settings>): void =>
    void dispatch(orToast(choosePreferences(patch)));
  return (
    <TabScreen title={t('common.tab.settings')}>
      <Card>
        <SettingChoice name="locale" onChange={change} />
        <SettingChoice name="weightUnit" onChange={change} />
        <SettingChoice name="appearance" onChange={change} />
      </Card>
      <Card>
        {link(
          'reminders',
          'notifications-outline',
          t('settings.reminders'),
          t('settings.remindersHint'),
        )}
        {link('health', 'heart-outline', t('settings.health'), t('settings.healthHint'))}
      </Card>
      <BackupCard />
      <Card title={t('settings.about')}>
        {link('help', 'help-buoy-outline', t('info.help.title'))}
        {link('scales', 'book-outline', t('info.scales.title'))}
        {link('privacy', 'lock-closed-outline', t('info.privacy.title'))}
      </Card>
      <Button
        testID="delete-all"
        look="danger"
        label={t('settings.wipe.title')}
        onPress={() => router.push('/delete-all')}
      />
    </TabScreen>
  );
}
