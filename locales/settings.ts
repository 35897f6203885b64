import { area } from './area';

export const settings = area({
  choice: { locale: 'Language', weightUnit: 'Weight unit', appearance: 'Appearance' },
  option: {
    'en-GB': 'UK English',
    'en-US': 'US English',
    kg: 'kg',
    lb: 'lb',
    st: 'st and lb',
    light: 'Light',
    dark: 'Dark',
    system: 'System',
  },
  reminders: 'Reminders',
  remindersHint: 'A nudge to fill in the diary',
  health: 'Health',
  healthHint: 'Read and write your weight',
  about: 'About',
  wipe: {
    title: 'Delete all data',
    warning:
      'This deletes every entry, draft, report, export, reminder and setting on this device, and any damaged diary that was set aside. It cannot be undone.',
    untouched: 'Weights in Health, and files that you have already shared, are not touched.',
    word: 'DELETE',
    field: 'Type {{word}} to confirm',
    mismatch: 'Type {{word}} above to confirm. Nothing has been deleted.',
    failed: 'Not everything could be deleted. Try again.',
    underWay: 'Deleting everything',
    confirm: 'Delete everything',
  },
});
