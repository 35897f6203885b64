import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import { RootStack } from '@/components/navigation/RootStack';
import { iconFont } from '@/components/ui/Icon';
import { GestureRoot } from '@/components/ui/SwipeLeft';
import { createStore } from '@/store';
import { useStoreDispatch, useStoreSelector, useWording } from '@/store/hooks';
import { openDiary, restartWhenIdle } from '@/store/startup';
import { WordingProvider } from '@/store/wording';
import { FailureScreen } from './FailureScreen';
import { Themed } from './Themed';
import { useClock } from './useClock';
import { usePhoneServices } from './usePhoneServices';

void SplashScreen.preventAutoHideAsync();

function OpenDiary(): ReactElement {
  useClock();
  usePhoneServices();
  return <RootStack />;
}

function Startup(): ReactElement {
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const status = useStoreSelector((state) => state.opening.status);
  const failure = useStoreSelector((state) => state.opening.failure);
  const appearance = useStoreSelector((state) => state.settings.appearance);
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, ...iconFont });
  const ready = status !== 'opening' && (fontsLoaded || fontError !== null);

  useEffect(() => void dispatch(openDiary()), [dispatch]);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  return (
    <Themed appearance={appearance}>
      {ready && status === 'open' && <OpenDiary />}
      {ready && status === 'failed' && (
        <FailureScreen
          title={t('startup.failedTitle')}
          lines={[failure, t('startup.untouched')]}
          onRetry={restartWhenIdle}
        />
      )}
    </Themed>
  );
}

export function AppShell(): ReactElement {
  const [store] = useState(createStore);
  return (
    <GestureRoot>
      <Provider store={store}>
        <WordingProvider>
          <Startup />
        </WordingProvider>
      </Provider>
    </GestureRoot>
  );
}
