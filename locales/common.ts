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
  noStorage: 'Not enough storage. Nothing was saved. Free some space and try again.',
  readFailed: 'The diary could not be read just now. Nothing has been lost.',
  discard: {
    title: 'Discard your changes?',
    body: 'What you entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
});
