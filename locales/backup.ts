import { area } from './area';

export const backup = area({
  title: 'Backup',
  about:
    'The diary is left out of cloud backups, so a backup file is the only way to move it to a new phone. Anyone who has the file can read it. Restoring adds to what is here.',
  last: 'Last made {{day}}, {{time}}',
  never: 'No backup made yet',
  make: 'Make a backup file',
  restore: 'Restore from a backup',
  restoring: 'Restoring… {{percent}}%',
  restored_one: 'Restored {{count}} record',
  restored_other: 'Restored {{count, number}} records',
  nothingNew: 'Everything in that backup is already here',
  empty: 'That file is empty. Nothing was changed.',
  foreign: 'That file is not a Crohn’s Diary backup. Nothing was changed.',
  cutOff: 'That backup is cut off or damaged. Try saving or sending it again. Nothing was changed.',
  damaged: 'That backup has a missing or invalid value at: {{place}}. Nothing was changed.',
  newer:
    'That backup is from a newer version of the app. Update the app first. Nothing was changed.',
  tooLarge: 'That file is over 64 MB, which is too large for a backup. Nothing was changed.',
  unreadable: 'That file could not be read. Nothing was changed.',
});
