import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { LinkRow } from '@/components/ui/LinkRow';
import { Problem } from '@/components/ui/Problem';
import { SubScreen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/components/ui/useAction';
import {
  checkHealthAccess,
  connectHealth,
  disconnectHealth,
  HEALTH_APP,
  switchHealthUse,
} from '@/store/health';
import { useStoreDispatch, useStoreSelector, useWording } from '@/store/hooks';
import type { HealthAccess } from '@/types/health';
import type { HealthUse } from '@/utils/health';
import { HealthBanner } from './HealthBanner';
import { useWhenInFront } from '@/components/ui/useWhenInFront';

export function HealthScreen(): ReactElement {
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const { healthLinked, healthRead, healthWrite } = useStoreSelector((state) => state.settings);
  const [access, setAccess] = useState<HealthAccess | null>(null);
  const [asked, setAsked] = useState(false);
  const app = t(`${HEALTH_APP}.name`);

  const check = useAction();
  const refresh = () => check.run(async () => setAccess(await checkHealthAccess()));
  useWhenInFront(refresh);

  const { run, busy, problem } = useAction();
  const connect = async (): Promise<void> => {
    setAccess(await dispatch(connectHealth()));
    setAsked(true);
  };
  const disconnect = async (): Promise<void> => {
    await dispatch(disconnectHealth());
    setAsked(false);
  };
  const switchFor = (use: HealthUse, on: boolean): ReactElement => (
    <SwitchRow
      testID={`health-${use}`}
      label={`${t(`health.${use}.title`)}. ${t(`health.${use}.detail`)}`}
      checked={on}
      onPress={() => run(() => dispatch(switchHealthUse(use, !on)).finally(refresh))}
    >
      <AppText strong>{t(`health.${use}.title`)}</AppText>
      <AppText variant="small" tone="muted">
        {t(`health.${use}.detail`)}
      </AppText>
    </SwitchRow>
  );

  return (
    <SubScreen title={t('health.title')}>
      <Card title={app}>
        {healthLinked ? (
          <>
            {switchFor('read', healthRead)}
            {switchFor('write', healthWrite)}
          </>
        ) : (
          <AppText>{t('health.intro')}</AppText>
        )}
        <Problem message={(problem ?? check.problem)?.message} />
        <AppText variant="small" tone="muted">
          {t('health.limits', { app })}
        </AppText>
        {healthLinked && (
          <Button
            testID="health-disconnect"
            look="secondary"
            label={t('health.disconnect')}
            onPress={() => run(disconnect)}
          />
        )}
        {!healthLinked && access !== 'unavailable' && (
          <Button
            testID="health-connect"
            label={t('health.connect')}
            busy={busy}
            onPress={() => run(connect)}
          />
        )}
      </Card>
      {access && <HealthBanner access={access} linked={healthLinked} asked={asked} />}
      <Card>
        <LinkRow title={t('info.privacy.title')} onPress={() => router.push('/privacy')} />
      </Card>
    </SubScreen>
  );
}
