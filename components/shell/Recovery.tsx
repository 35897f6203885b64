import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useWording } from '@/store/hooks';
import { FailureScreen } from './FailureScreen';
import { Themed } from './Themed';

/** Replaces the whole app after a rendering error, so it leans on neither store nor navigator. */
export function Recovery({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useWording();
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <Themed appearance="system">
      <FailureScreen
        title={t('startup.crashTitle')}
        lines={[t('startup.crashBody')]}
        onRetry={retry}
      />
    </Themed>
  );
}
