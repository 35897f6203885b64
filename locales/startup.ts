import { area } from './area';

export const startup = area({
  tagline: 'Log symptoms in a tap, and have them ready for your doctor.',
  privacyTitle: 'Your diary stays with you',
  privacy:
    'There is no account, and nothing leaves this device unless you share a file. That rules out cloud backup too, so make a backup file in Settings now and then.',
  start: 'Start my diary',
  failedTitle: 'Your diary would not open',
  untouched: 'Your entries have not been changed or deleted.',
  otherTab: 'The diary is open in another tab or window. Close that one, then try again.',
  newerDiary: 'This diary was saved by a newer version of the app. Update the app to open it.',
  diskFull: 'Not enough storage. Free some space, then try again.',
  unknown: 'The database reported: {{detail}}',
  cloudBackupOn: 'The diary could not be left out of iCloud Backup. Restart the app to try again.',
  crashTitle: 'Something went wrong',
  crashBody: 'This screen could not be shown. Everything you saved is safe.',
});
