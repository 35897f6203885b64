// Builds and installs the app: node scripts/phone.mjs <android|ios> <development|release> [options]
import { spawnSync } from 'node:child_process';

const [platform, variant, ...options] = process.argv.slice(2);
const RELEASE = { android: ['--variant', 'release'], ios: ['--configuration', 'Release'] };

function expo(...args) {
  const { status } = spawnSync(process.execPath, ['scripts/expo.mjs', ...args], {
    env: { ...process.env, APP_VARIANT: variant },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

// Always from clean, so that a release cannot inherit a development build's network permission.
expo('prebuild', '--clean', '--platform', platform);
expo(`run:${platform}`, ...(variant === 'release' ? RELEASE[platform] : []), ...options);
