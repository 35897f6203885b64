import { useFocusEffect } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddMenu } from '@/components/entry/AddMenu';
import { AppText } from '@/components/ui/AppText';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { themedStyles, usePalette } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { COLUMN_WIDTH, corner, DOCK_HEIGHT, space } from '@/constants/tokens';
import { useStoreDispatch, useStoreSelector, useWording } from '@/store/hooks';
import { clockRead, dayShown } from '@/store/session';
import { dayOf } from '@/utils/days';
import { DockGround } from './DockGround';

const TABS = [
  { route: 'index', name: 'today', icon: 'today' },
  { route: 'calendar', name: 'calendar', icon: 'calendar' },
  { route: 'insights', name: 'insights', icon: 'stats-chart' },
  { route: 'reports', name: 'reports', icon: 'document-text' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

const SECOND_TAP_MS = 350;

/** The dock is where a form's Save was, so it must not take the second half of a double tap. */
function useJustUncovered(): boolean {
  const [covered, setCovered] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setCovered(false), SECOND_TAP_MS);
      return () => {
        clearTimeout(timer);
        setCovered(true);
      };
    }, []),
  );
  return covered;
}

/** The floating pill of tabs, with the "+" beside it where it covers nothing. */
export function Dock({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const { page } = usePalette();
  const bottom = insets.bottom + space.sm;
  const narrow = useIsNarrow();
  const justUncovered = useJustUncovered();
  const [adding, setAdding] = useState(false);
  const current = state.routes[state.index].name;
  const addDay = useStoreSelector(
    ({ session }) => (current === 'index' && session.pastDay) || session.today,
  );

  return (
    <View role="navigation" style={[styles.dock, narrow && styles.narrow, { bottom }]}>
      <Gradient
        top={`${page}00`}
        bottom={page}
        end={0.35}
        style={[styles.fade, { bottom: -bottom }]}
      />
      <View role="tablist" style={styles.pill}>
        <DockGround />
        {TABS.map(({ route, name, icon }) => {
          const selected = route === current;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Tap
              key={route}
              testID={`tab-${name}`}
              role="tab"
              aria-selected={selected}
              label={t(`common.tab.${name}`)}
              onPress={() => {
                if (route === 'index') dispatch(dayShown(dayOf(new Date())));
                navigation.navigate(route);
              }}
              style={styles.tab}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={21} tone={tone} />
              <AppText variant="tab" tone={tone} maxScale={1}>
                {t(`common.tab.${name}`)}
              </AppText>
            </Tap>
          );
        })}
      </View>
      <Tap
        testID="add"
        label={t('today.add')}
        onPress={() => {
          dispatch(clockRead(dayOf(new Date())));
          setAdding(true);
        }}
        style={styles.add}
      >
        <Icon name="add" size={32} tone="onAccent" />
      </Tap>
      {justUncovered && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      {adding && <AddMenu day={addDay} onClose={() => setAdding(false)} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: {
    position: 'absolute',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.snug,
  },
  fade: { position: 'absolute', top: -12, left: 0, right: 0, pointerEvents: 'none' },
  narrow: { gap: space.xs, paddingHorizontal: space.xs },
  pill: {
    flex: 1,
    height: DOCK_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    overflow: 'hidden',
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.line,
    boxShadow: palette.shadow,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1 },
  add: {
    width: DOCK_HEIGHT,
    height: DOCK_HEIGHT,
    alignItems: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
    boxShadow: palette.shadow,
  },
}));
