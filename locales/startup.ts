import { area } from './area';

export const startup = area({
  tagline:
    'Log symptoms in a tap. They add up to your Harvey-Bradshaw Index (HBI), a daily score that tells doctors how active your Crohn’s is. Lower is better.',
  privacyTitle: 'Your diary stays with you',
  privacy:
    'There is no account or cloud backup, and nothing leaves this device unless you share a file. Make a backup in Settings now and then.',
  start: 'Start my diary',
  vanishedTitle: 'Your diary is missing',
  vanished:
    'There was a diary in this browser, but its storage has been emptied. Restore your last backup, or start again.',
  regrouping: 'Sorting your entries into days',
  failedTitle: 'Your diary would not open',
  damagedTitle: 'Your diary is damaged',
  damaged: 'Some or all of its file cannot be read. Freeing space will not mend it.',
  untouched: 'The file has been left as it is.',
  carryOn: 'Back to the diary',
  mayBeWrong: 'Diary damaged: scores may be wrong.',
  whatToDo: 'What to do',
  newerDiary: 'This diary was saved by a newer version of the app. Update the app to open it.',
  diskFull: 'Not enough storage. Free some space, then try again.',
  rescue: {
    title: 'If it keeps failing',
    steps: 'Back up what can be read. Then set the file aside, and restore your backups.',
    backUp: 'Back up what can be read',
    nothing: 'No entry could be read from the file, so no backup was made.',
    saved: 'This backup holds {{what}}.',
    lost: 'Missing: {{number, number}} of your {{part}}, {{range}}.',
    lostSome: 'Damage was found in: {{parts}}.',
    mayLack:
      'Some entries may be missing. Restore your last good backup as well, to fill the gaps that it covers.',
  },
  setAside: {
    button: 'Set it aside and start afresh',
    title: 'Set this diary aside?',
    body: 'The app restarts with an empty diary, where you can restore a backup or start again. The old file stays on this device until you use Delete all data, but the app will not open it again, and the reports in History will be gone.',
    confirm: 'Set it aside',
  },
  cloudBackupOn: 'The diary could not be left out of iCloud Backup. Restart the app to try again.',
  crashTitle: 'Something went wrong',
  crashBody: 'This screen could not be shown. Everything you saved is safe.',
});
