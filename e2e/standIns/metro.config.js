// A web build that shows the phone-only screens, over stand-ins. test.ts makes it.
const { resolve } = require('node:path');
const shipped = require('../../metro.config');

const inProject = (path) => resolve(__dirname, '../..', path);

const SWAPS = new Map(
  [
    ['components/settings/PhoneOnly.tsx', 'e2e/standIns/phone.ts'],
    ['device/health.ts', 'e2e/standIns/phone.ts'],
    ['device/systemSettings.ts', 'e2e/standIns/phone.ts'],
    ['device/notifications.web.ts', 'device/notifications.ts'],
    ['node_modules/expo-notifications/build/index.js', 'e2e/standIns/notifications.js'],
  ].map((paths) => paths.map(inProject)),
);

module.exports = shipped.then((config) => {
  // The stand-ins are Jest's, in a folder that Metro keeps out of every other build.
  config.resolver.blockList = config.resolver.blockList.filter(
    ({ source }) => !source.includes('__tests__'),
  );

  const resolveAsShipped = config.resolver.resolveRequest;
  config.resolver.resolveRequest = (...request) => {
    const found = resolveAsShipped(...request);
    return SWAPS.has(found.filePath) ? { ...found, filePath: SWAPS.get(found.filePath) } : found;
  };
  return config;
});
