import { area } from './area';

export const reminders = area({
  title: 'Reminders',
  notice: { title: 'Time for your diary', body: 'Take a moment to note how today is going.' },
  intro: 'A nudge to fill in your diary, at times that suit you. Its text names no illness.',
  none: 'No reminders yet',
  add: 'Add a reminder',
  edit: 'Edit reminder',
  editThis: 'Edit reminder: {{time}}, {{days}}',
  switchThis: 'Reminder at {{time}}, {{days}}',
  delete: 'Delete reminder',
  waiting: 'Updating your reminders',
  time: 'Time',
  days: 'Days',
  everyDay: 'Every day',
  noDays: 'Choose at least one day.',
  tooMany:
    'That would make {{total}} notifications a week, and a phone holds only {{limit}}. Choose fewer days, or switch another reminder off.',
  duplicate: 'You already have a reminder at this time on these days.',
  deleted: 'Reminder deleted',
  putBack: 'Reminder put back',
  notSet: 'Not set on this phone. Switch it on to try again.',
  noAnswer:
    'The phone did not say whether notifications are allowed. Nothing was saved. Try again.',
  notScheduled:
    'The phone would not set all your reminders. The diary tries again each time it starts.',
  notCancelled:
    'The phone would not cancel its notifications, so an old reminder may still arrive. The diary tries again each time it starts.',
  denied:
    'Notifications are off for this app, so your reminders are saved but switched off. Allow notifications, then switch them on here.',
  openSettings: 'Open system settings',
  exact: {
    title: 'Arriving late?',
    body: 'Android can hold a reminder back for up to an hour unless this app is allowed under Alarms & reminders.',
    open: 'Open Alarms & reminders',
  },
  phoneOnly: {
    title: 'Reminders need the phone app',
    body: 'A browser cannot remind you once this page is closed. Set reminders in the app on your iPhone or Android phone.',
  },
});
