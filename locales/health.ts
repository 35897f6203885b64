import { area } from './area';

export const health = area({
  title: 'Health',
  apple: {
    name: 'Apple Health',
    howToAllow:
      'To allow it, open Health, tap your picture, then Apps, then Crohn’s Diary, and turn on Weight.',
    // iOS answers a refused read as if there were no data.
    empty: 'No weights were found, or access is off. {{how}}',
    unavailable: 'Apple Health is not available on this device. You can still type your weight.',
    readOnly:
      'Apple Health is not letting the diary write weight. It never tells an app whether reading is allowed, so if an import finds nothing, that may be off too.',
  },
  android: {
    name: 'Health Connect',
    howToAllow:
      'To allow it, open Health Connect, tap App permissions, then Crohn’s Diary, and turn on Weight.',
    unavailable:
      'Health Connect is missing or out of date on this phone. Install or update it from Google Play. You can still type your weight.',
    empty: 'Health Connect has no weights to import.',
    readOnly: 'Health Connect lets the diary read weight, but not write it.',
  },
  intro: 'Bring in weights from your scales or other apps, and send out those that you type.',
  limits:
    'Only weight is shared. Editing or deleting a weight in the diary does not change it in {{app}}.',
  connect: 'Connect',
  disconnect: 'Disconnect',
  open: 'Open {{app}}',
  denied: 'Access was not given. You can still type your weight.',
  withdrawn: 'The diary’s access has been withdrawn in {{app}}. You can still type your weight.',
  writeOnly: '{{app}} lets the diary write weight, but not read it.',
  read: { title: 'Read weight', detail: 'Offers “Import from Health” on the weight form.' },
  write: { title: 'Write weight', detail: 'Sends each new weight that you type.' },
  stillOff: {
    read: 'Reading has not been allowed, so it stays off.',
    write: 'Writing has not been allowed, so it stays off.',
  },
  fault: 'Health did not answer. Nothing was changed. Try again in a moment.',
  import: {
    button: 'Import from Health',
    added_one: 'Imported 1 weight, now saved in your diary.',
    added_other: 'Imported {{count}} weights, now saved in your diary.',
    earlier: 'And {{earlier}} earlier',
    nothingNew: 'No new weights to import.',
    onlyOwn: 'No new weights to import. {{app}} showed only those that this diary sent.',
    outOfRange: 'Skipped {{skipped}} outside {{min}} to {{max}}.',
    denied: 'The diary is no longer allowed to read weight. {{how}}',
  },
  notWritten: {
    denied:
      'Saved in your diary. It will be sent once {{app}} allows writing again. See Health in Settings.',
    unavailable: 'Saved in your diary. It will be sent once {{app}} is available.',
    fault: 'Saved in your diary, but not yet in {{app}}. The diary will try again.',
    notQueued: 'Saved in your diary, but it could not be sent to {{app}}.',
  },
  phoneOnly: {
    title: 'Health needs the phone app',
    body: 'A browser cannot reach Apple Health or Health Connect. You can still type your weight here.',
  },
});
