import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { appMark } from '@/art/appMark';
import { RestoreButton } from '@/components/backup/RestoreButton';
import { SettingChoice } from '@/components/settings/SettingChoice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { PlainScreen } from '@/components/ui/PlainScreen';
import { Problem } from '@/components/ui/Problem';
import { useAction } from '@/components/ui/useAction';
import { space } from '@/constants/tokens';
import { useStoreDispatch, useStoreSelector, useWording } from '@/store/hooks';
import { applySettings, saveSettings } from '@/store/settings';
import type { Settings } from '@/types/settings';

export function FirstLaunchScreen(): ReactElement {
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const settings = useStoreSelector((state) => state.settings);
  const { vanished, leftover } = useStoreSelector((state) => state.diaryStatus);
  const start = useAction();
  const preview = (patch: Partial<Settings>): void =>
    dispatch(applySettings({ ...settings, ...patch }));
  return (
    <PlainScreen>
      <View style={styles.masthead}>
        <View style={styles.name}>
          <Picture svg={appMark('splash')} width={44} />
          <AppText role="heading" aria-level={1} variant="title" centred maxScale={1.5}>
            {t('common.appName')}
          </AppText>
        </View>
        <AppText tone="muted" centred>
          {t('startup.tagline')}
        </AppText>
      </View>
      {vanished ? (
        <Card testID="vanished" title={t('startup.vanishedTitle')}>
          <AppText role="alert" variant="small">
            {t('startup.vanished')}
          </AppText>
          <RestoreButton look="primary" />
        </Card>
      ) : (
        <Card title={t('startup.privacyTitle')}>
          <AppText variant="small">{t('startup.privacy')}</AppText>
        </Card>
      )}
      <Card>
        <SettingChoice name="locale" onChange={preview} />
        <SettingChoice name="weightUnit" onChange={preview} />
      </Card>
      <Problem message={start.problem?.message ?? leftover} />
      <Button
        testID="start"
        look={vanished ? 'secondary' : 'primary'}
        label={t('startup.start')}
        onPress={() => start.run(() => dispatch(saveSettings({ ...settings, onboarded: true })))}
      />
      {!vanished && <RestoreButton look="plain" />}
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  masthead: { gap: space.sm },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
});
