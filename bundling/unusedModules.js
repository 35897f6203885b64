// Metro bundles all that a library's index names. These modules are replaced by an empty one, in
// the tests too, so that one which comes into use fails there. Each is the start of a path in
// node_modules.

const within = (folder, names) => names.split(' ').map((name) => `${folder}/${name}`);

const UNUSED = [
  // Expo Router's native tabs, toolbars and experimental stack.
  'expo-symbols/',
  'expo-router/build/layouts/experimental-stack/',
  ...within('expo-router/build/layouts/stack-utils/toolbar', 'index. StackToolbar.'),

  // The backup's schema parses, and words its own refusals.
  ...within('zod/v4', 'locales/ mini/deserialize. mini/deep-partial. mini/in-out. mini/coerce.'),
  ...within('zod/v4/core', 'compile. serialize. json-schema to-json-schema.'),

  // Read only when Drizzle is given a schema of relations.
  'drizzle-orm/pg-core/primary-keys.',

  // Of the ready-made animations, only the fades are used.
  ...within(
    'react-native-reanimated/src/layoutReanimation/defaultAnimations',
    'Bounce. Flip. Lightspeed. Pinwheel. Roll. Rotate. Slide. Stretch. Zoom.',
  ),
  ...within(
    'react-native-reanimated/src',
    'layoutReanimation/defaultTransitions/ screenTransition/',
  ),

  ...within(
    'react-native-gesture-handler/src/components',
    'Pressable/ Swipeable. DrawerLayout. touchables/',
  ),
  ...within('react-native-svg/src', 'elements/filters/'),
  ...within('react-i18next/dist/es', 'Trans IcuTrans with useSSR.'),
];

/** Reached only behind `__DEV__`. */
const DEVELOPMENT_ONLY = [
  '@expo/devtools/',
  'react-native-reanimated/scripts/validate-worklets-version.',
];

/** Reached only behind a check for the browser. */
const BROWSER_ONLY = within('react-native-reanimated/src', 'layoutReanimation/web/ common/web/');

const isAmong = (modules, file) => {
  const name = file.replaceAll('\\', '/').split('/node_modules/').slice(1).pop();
  // Phones take a library's source, and the web its compiled copy.
  const source = name?.replace('/lib/module/', '/src/');
  return modules.some((start) => source?.startsWith(start));
};

module.exports = { UNUSED, DEVELOPMENT_ONLY, BROWSER_ONLY, isAmong };
