import { LinearGradient } from 'expo-linear-gradient';
import { memo, useState, type ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AddMenu } from '@/components/entry/AddMenu';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { themedStyles, usePalette } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { COLUMN_WIDTH, corner, DOCK_HEIGHT, space, TOUCH_TARGET } from '@/constants/tokens';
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

// iOS has no role for a tab. VoiceOver says "tab" of a button that is in a tab bar.
const ROLES = Platform.select<{ bar: ViewProps; tab: TapProps['role'] }>({
  ios: { bar: { accessibilityRole: 'tabbar' }, tab: 'button' },
  default: { bar: { role: 'tablist' }, tab: 'tab' },
});

interface DockProps {
  /** The route of the tab that is shown. */
  current: string;
  navigate: (route: string) => void;
}

interface DockTabProps extends Pick<DockProps, 'navigate'> {
  tab: (typeof TABS)[number];
  selected: boolean;
}

const DockTab = memo(function DockTab({ tab, selected, navigate }: DockTabProps): ReactElement {
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const label = useWording().t(`common.tab.${tab.name}`);
  const tone = selected ? 'accent' : 'muted';
  return (
    <Tap
      testID={`tab-${tab.name}`}
      role={ROLES.tab}
      aria-selected={selected}
      label={label}
      onPress={() => {
        if (tab.route === 'index') dispatch(dayShown(dayOf(new Date())));
        navigate(tab.route);
      }}
      style={styles.tab}
    >
      <Icon name={selected ? tab.icon : `${tab.icon}-outline`} size={21} tone={tone} />
      <AppText variant="tab" tone={tone} maxScale={1} style={styles.label}>
        {label}
      </AppText>
    </Tap>
  );
});

/** Adds to the day that Today shows, or to today from any other tab. */
function AddButton({ onToday }: { onToday: boolean }): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const [adding, setAdding] = useState(false);
  const day = useStoreSelector(({ session }) => (onToday && session.pastDay) || session.today);
  return (
    <>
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
      {adding && <AddMenu day={day} onClose={() => setAdding(false)} />}
    </>
  );
}

/** The floating pill of tabs, with the "+" beside it where it covers nothing. */
export const Dock = memo(function Dock({ current, navigate }: DockProps): ReactElement {
  const styles = useStyles();
  const { page } = usePalette();
  const bottom = useSafeAreaInsets().bottom + space.sm;
  const narrow = useIsNarrow();
  return (
    <View role="navigation" style={[styles.dock, narrow && styles.narrow, { bottom }]}>
      <LinearGradient
        colors={[`${page}00`, page]}
        locations={[0, 0.35]}
        style={[styles.fade, { bottom: -bottom }]}
      />
      <View {...ROLES.bar} style={[styles.pill, narrow && styles.narrowPill]}>
        <DockGround />
        {TABS.map((tab) => (
          <DockTab key={tab.route} tab={tab} selected={tab.route === current} navigate={navigate} />
        ))}
      </View>
      <AddButton onToday={current === 'index'} />
    </View>
  );
});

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
  narrowPill: {
    minWidth: TABS.length * TOUCH_TARGET + 2,
    paddingHorizontal: 0,
    borderRadius: corner.lg,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1 },
  label: { letterSpacing: -0.2 },
  add: {
    width: DOCK_HEIGHT,
    flexShrink: 1,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
    boxShadow: palette.shadow,
  },
}));
