import { area } from './area';

export const common = area({
  appName: 'Crohn’s Diary',
  tab: {
    today: 'Today',
    calendar: 'Calendar',
    insights: 'Insights',
    reports: 'Reports',
    settings: 'Settings',
  },
  today: 'Today',
  yesterday: 'Yesterday',
  stepper: {
    day: { shown: 'Day shown', previous: 'Previous day', next: 'Next day' },
    month: { shown: 'Month shown', previous: 'Previous month', next: 'Next month' },
  },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  save: 'Save',
  undo: 'Undo',
  undoThis: 'Undo: {{what}}',
  retry: 'Try again',
  loading: 'Loading',
  progress: '{{percent}}% done. Keep the app open.',
  failure: {
    noStorage: 'Not enough storage. Nothing was saved. Free some space and try again.',
    damaged: 'Part of the diary’s file is damaged. Make a backup in Settings to rescue the rest.',
    otherTab: 'The diary is open in another tab or window. Close that one, then try again.',
    unreachable: 'The device would not read or write the diary’s file. Restart it and try again.',
    unknown: 'That did not work because of a fault in the app. Try again, or restart the app.',
  },
  readFailed: 'The diary could not be read just now.',
  tooMuchText: 'That is far too much text for this field, so none of it was added.',
  discard: {
    title: 'Discard your changes?',
    body: 'What you entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
});
