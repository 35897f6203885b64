import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * A mirrored layout would swap the torso's targets but not its picture. expo-localization's switch
 * reaches React Native alone, once its module has loaded; the manifest covers every view.
 */
const withoutMirroring: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });

export default withoutMirroring;
