import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync, useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Provider } from 'react-redux';
import { DamageLine } from '@/components/backup/DamageLine';
import { RescueScreen } from '@/components/backup/RescueScreen';
import { RootStack } from '@/components/navigation/RootStack';
import { iconFont } from '@/components/ui/Icon';
import { GestureRoot } from '@/components/ui/SwipeLeft';
import { removeCopies } from '@/device/copies';
import { createStore } from '@/store';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { openDiary } from '@/store/startup';
import { WordingProvider } from '@/store/wording';
import { RegroupingScreen } from './RegroupingScreen';
import { Themed } from './Themed';
import { useClock } from './useClock';
import { usePhoneServices } from './usePhoneServices';

const FONTS = { Inter_400Regular, Inter_600SemiBold, ...iconFont };

void SplashScreen.preventAutoHideAsync();
// They load while the router starts. `useFonts` meets any failure.
loadAsync(FONTS).catch(() => {});

function OpenDiary(): ReactElement {
  useClock();
  usePhoneServices();
  return (
    <DamageLine>
      <RootStack />
    </DamageLine>
  );
}

function Startup(): ReactElement {
  const dispatch = useStoreDispatch();
  const status = useStoreSelector((state) => state.diaryStatus.status);
  const failure = useStoreSelector((state) => state.diaryStatus.failure);
  const appearance = useStoreSelector((state) => state.settings.appearance);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const ready = status !== 'opening' && (fontsLoaded || fontError !== null);

  useEffect(() => void dispatch(openDiary()), [dispatch]);
  useEffect(() => {
    // The copies are what a kill left in the middle of a backup, a restore or a report.
    if (ready)
      void SplashScreen.hideAsync()
        .then(() => removeCopies())
        .catch(() => {});
  }, [ready]);

  return (
    <Themed appearance={appearance}>
      {ready && status === 'regrouping' && <RegroupingScreen />}
      {ready && status === 'open' && (
        // It stays mounted under the screen about damage, so that a form keeps what was typed.
        <View collapsable={false} style={failure ? styles.covered : styles.diary}>
          <OpenDiary />
        </View>
      )}
      {ready && failure && <RescueScreen failure={failure} diaryIsOpen={status === 'open'} />}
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

const styles = StyleSheet.create({ diary: { flex: 1 }, covered: { display: 'none' } });
