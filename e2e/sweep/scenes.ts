import { sampleDiary } from '@/scripts/sampleDiary';
import type { Diary } from '../diary';

/** A screen in one of its states. The sweep finds its controls, and the sheets that they open. */
export interface Scene {
  name: string;
  /** With numbers and ids as #. */
  route: string;
  /** From Today: test ids to tap, or anything else to do. */
  steps: (string | ((diary: Diary) => Promise<unknown>))[];
  firstLaunch?: true;
  /** Leaves out the controls that were there before the steps. */
  onlyNew?: true;
}

const scene = (name: string, route: string, ...steps: Scene['steps']): Scene => ({
  name,
  route,
  steps,
});

const form = (kind: string, ...steps: Scene['steps']): Scene =>
  scene(`the ${kind} form`, `/entry/${kind}`, 'add', `add-${kind}`, ...steps);

const todayAfter = (what: string, ...steps: Scene['steps']): Scene => ({
  ...scene(`Today after ${what}`, '/', ...steps),
  onlyNew: true,
});

const typing = (testID: string, text: string) => (diary: Diary) => diary.get(testID).fill(text);

async function previewBackup(diary: Diary) {
  await diary.chooseRecords(sampleDiary({ seed: 12, days: 3, lastDay: '2026-03-02' }));
  await diary.get('restore-preview').waitFor();
}

async function damageDatabase(diary: Diary) {
  await diary.page.goto('/metadata.json');
  await diary.page.evaluate(async function spoil(_, folder?: FileSystemDirectoryHandle) {
    for await (const entry of (folder ?? (await navigator.storage.getDirectory())).values()) {
      if (entry.kind === 'directory') await spoil(_, entry);
      else if ((await entry.getFile()).size > 8192) {
        // The browser's SQLite keeps 4096 bytes of its own ahead of the database.
        const file = await entry.createWritable({ keepExistingData: true });
        await file.write({ type: 'write', position: 4096, data: 'not a database' });
        await file.close();
      }
    }
  });
  await diary.page.goto('/');
  await diary.get('failure').waitFor();
}

const DAY = ['tab-calendar', 'day-date'];
const CSV = ['tab-reports', 'export-csv', 'generate'];

export const SCENES: Scene[] = [
  { ...scene('first launch', '/first-launch'), firstLaunch: true },
  scene('Today', '/'),
  todayAfter('answers', 'quick-well-being-2', 'quick-neither', 'quick-pain-8', 'quick-bristol-6'),
  todayAfter('a delete', 'quick-bristol-6', 'entry-row', 'delete'),
  scene('an earlier day on Today', '/', 'previous-day'),
  scene('the Add menu', '/', 'add'),
  scene('the Add menu over Day Detail', '/day/#', ...DAY, 'add'),
  form('bowel', 'bristol-6'),
  form('pain', 'pain-5'),
  form('well-being', 'well-being-1'),
  form('complications', 'complication-abscess'),
  form('mass', 'mass-1'),
  form('signs', 'sign-fever'),
  form('weight', typing('weight-input', '70')),
  form('note', typing('note-input', 'Tired')),
  scene('both checks', '/entry/checks', 'quick-choose', 'mass-2'),
  scene('catching up', '/entry/bowel', 'part-bowel', 'bristol-6', 'save-another'),
  scene('a stored movement', '/entry/bowel', 'quick-bristol-6', 'entry-row'),
  scene('a form over Day Detail', '/entry/bowel', ...DAY, 'add', 'add-bowel', 'bristol-7'),
  scene('Calendar', '/calendar', 'tab-calendar', 'previous-month'),
  scene('Day Detail', '/day/#', ...DAY),
  scene('choosing days to compare', '/calendar', 'tab-calendar', 'compare'),
  scene('Compare', '/compare', 'tab-calendar', 'compare', 'day-date', 'day-date (2)'),
  scene('Insights', '/insights', 'tab-insights'),
  scene('All notes', '/notes', 'tab-insights', 'all-notes'),
  scene('History', '/reports', ...CSV, 'back', 'back', 'new-pdf', 'generate', 'back', 'back'),
  scene('the PDF form', '/report/new-pdf', 'tab-reports', 'new-pdf'),
  scene('the CSV form', '/report/export-csv', 'tab-reports', 'export-csv'),
  scene('a new PDF', '/report/#', 'tab-reports', 'new-pdf', 'generate'),
  scene('a new CSV', '/report/#', ...CSV),
  scene('a file from History', '/report/#', ...CSV, 'back', 'back', 'open-file'),
  scene('Settings', '/settings', 'tab-settings'),
  scene('Delete all', '/delete-all', 'tab-settings', 'delete-all', typing('delete-word', 'DELETE')),
  scene('a restore’s preview', '/settings', 'tab-settings', previewBackup),
  scene('a damaged diary', '/', damageDatabase),
  scene('the scales', '/scales', 'about-scales'),
  scene('When to get help', '/help', 'quick-pain-8', 'get-help'),
];

const REMINDER = ['tab-settings', 'open-reminders', 'add-reminder'];

/** These need the build that has stand-ins for the phone's services. */
export const PHONE_SCENES: Scene[] = [
  scene('a new reminder', '/reminder', ...REMINDER),
  scene('Reminders', '/reminders', ...REMINDER, 'save'),
  scene('a stored reminder', '/reminder', ...REMINDER, 'save', 'reminder-row'),
  scene('Health', '/health', 'tab-settings', 'open-health'),
];
