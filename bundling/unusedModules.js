// Metro bundles all that a library's index names. The modules here are replaced by an empty one,
// in the tests too, so that one which comes into use fails there. Before adding one, read what
// imports it. An entry is the start of a path in node_modules.

const within = (folder, names) => names.split(' ').map((name) => `${folder}/${name}`);

const REANIMATED = 'react-native-reanimated/src';

const UNUSED = [
  // Navigation is a plain stack and our own tab bar, and moves by `router` and not by links.
  'expo-symbols/',
  'react-native-screens/src/components/tabs/',
  'expo-router/build/layouts/experimental-stack/',
  'expo-router/build/link/ExpoLink.',
  'expo-router/build/react-navigation/core/StaticNavigation.',
  'expo-router/build/react-navigation/bottom-tabs/views/BottomTabItem.',
  ...within('expo-router/build/layouts/stack-utils/toolbar', 'index. StackToolbar.'),

  // Motion is timings and fades, and the swipe's spring.
  ...within(`${REANIMATED}/layoutReanimation/defaultAnimations`, 'Bounce. Flip. Lightspeed. Zoom.'),
  ...within(`${REANIMATED}/layoutReanimation/defaultAnimations`, 'Pinwheel. Ro Slide. Stretch.'),
  ...within(`${REANIMATED}/layoutReanimation`, 'defaultTransitions/ animationBuilder/Keyframe.'),
  ...within(`${REANIMATED}/animation`, 'clamp. decay/ repeat. sequence.'),
  ...within(`${REANIMATED}/hook`, 'useAnimatedKeyboard. useAnimatedSensor. useScrollOffset.'),
  ...within(`${REANIMATED}/component`, 'FlatList. PerformanceMonitor. ScrollView.'),
  ...within(REANIMATED, 'interpolateColor. screenTransition/'),
  ...within('react-native-gesture-handler/src/components', 'Pressable/ Swipeable. DrawerLayout.'),
  ...within('react-native-gesture-handler/src/components', 'GestureB GestureC touchables/'),

  // No list is virtual, and nothing is pushed.
  ...within('react-native/Libraries', 'Lists/ PushNotificationIOS/'),
  ...within('@react-native/virtualized-lists/Lists', 'VirtualizedList. VirtualizedSectionList.'),
  ...within('react-native-web/dist/exports', 'FlatList/ SectionList/ VirtualizedList/'),
  'expo-notifications/build/getExpoPushTokenAsync.',

  // Controls are our own.
  ...within('react-native-web/dist/exports', 'Button/ CheckBox/ Picker/ ProgressBar/'),

  // Pictures are shapes and text.
  ...within('react-native-svg/src', 'elements/filters/ fabric/Fe'),

  // Read only when Drizzle is given a schema of relations.
  'drizzle-orm/pg-core/primary-keys.',

  // Health is asked about weight alone.
  ...within('@kingstinct/react-native-healthkit/src', 'generated/ hooks/'),

  ...within('react-i18next/dist/es', 'Trans IcuTrans with useSSR.'),
  ...within('react-native-uuid/dist', 'v1. v3. v5.'),
];

/** Reached only behind `__DEV__`. */
const DEVELOPMENT_ONLY = [
  '@expo/devtools/',
  'react-native-reanimated/scripts/validate-worklets-version.',
];

/** Reached only behind a check for the browser. */
const BROWSER_ONLY = within(REANIMATED, 'layoutReanimation/web/ common/web/');

/** Runs before the app, and serves only `fetch` and file streams, which the app never calls. */
const UNUSED_POLYFILLS = ['expo/virtual/streams.'];

function isAmong(modules, file) {
  const name = file.replaceAll('\\', '/').split('/node_modules/').slice(1).pop();
  // Some bundles take a library's source, and some its compiled copy.
  const source = name?.replace('/lib/module/', '/src/');
  return modules.some((start) => source?.startsWith(start));
}

module.exports = { UNUSED, DEVELOPMENT_ONLY, BROWSER_ONLY, UNUSED_POLYFILLS, isAmong };
