import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const RECEIVER = 'TimeZoneReceiver';

const source = (appId: string): string => `\
package ${appId}

import android.content.Context
import android.content.Intent
import expo.modules.notifications.service.NotificationsService
import java.util.TimeZone

class ${RECEIVER} : NotificationsService() {
  override fun handleIntent(context: Context, intent: Intent) {
    // A running process may still have the old zone cached.
    TimeZone.setDefault(null)
    onSetupScheduledNotifications(context, intent)
  }
}
`;

/**
 * Android's alarms are absolute, and expo-notifications works them out again only after a reboot
 * or an update. This has it do the same when the time zone changes.
 */
const withTimeZoneReceiver: ConfigPlugin = (config) => {
  const withSource = withDangerousMod(config, [
    'android',
    async (mod) => {
      const activity = await AndroidConfig.Paths.getMainActivityAsync(mod.modRequest.projectRoot);
      await writeFile(
        join(dirname(activity.path), `${RECEIVER}.kt`),
        source(mod.android!.package!),
      );
      return mod;
    },
  ]);
  return withAndroidManifest(withSource, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const name = `.${RECEIVER}`;
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== name),
      {
        $: { 'android:name': name, 'android:exported': 'false' },
        'intent-filter': [
          { action: [{ $: { 'android:name': 'android.intent.action.TIMEZONE_CHANGED' } }] },
        ],
      },
    ];
    return mod;
  });
};

export default withTimeZoneReceiver;
