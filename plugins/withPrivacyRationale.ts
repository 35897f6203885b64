import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const ON_CREATE = /^ *override fun onCreate\(.*\{\n/m;

const members = (link: string): string => `\
  private fun routeRationale(received: android.content.Intent) {
    if (received.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        received.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      received.setAction(android.content.Intent.ACTION_VIEW)
      received.setData(android.net.Uri.parse("${link}"))
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    routeRationale(intent)
    super.onNewIntent(intent)
  }

`;

/**
 * Health Connect's "privacy policy" link sends an intent with no URL, which JavaScript never sees.
 * This turns it into a link to the privacy note.
 */
const withPrivacyRationale: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes('routeRationale')) return mod;
    if (!ON_CREATE.test(contents)) throw new Error('MainActivity has no Kotlin onCreate to extend');
    mod.modResults.contents = contents.replace(
      ON_CREATE,
      (opening) => `${members(`${config.scheme}://privacy`)}${opening}    routeRationale(intent)\n`,
    );
    return mod;
  });

export default withPrivacyRationale;
