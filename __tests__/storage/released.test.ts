// The fixtures were made by the app itself, one pair for each released format. Never regenerate them.
import { readFileSync } from 'node:fs';
import { read } from '@/storage/database';
import { readFiles } from '@/storage/generatedFiles';
import { readSettingsAndZone } from '@/storage/settings';
import { regroupDays } from '@/storage/snapshots';
import { backUp, restore } from '../support/backups';
import { add, bowel } from '../support/entries';
import { disk } from '../support/sqlite';
import { storedTotals } from '../support/stored';

const fixture = (name) => readFileSync(`${__dirname}/../fixtures/${name}`);
const storedSettings = async () => (await read(readSettingsAndZone)).stored;

/** Format 1's answers had one stamp, and its empty list of complications was no answer. */
const upgraded = ({ updatedAt, complications, ...answers }) => ({
  ...answers,
  wellBeingAt: updatedAt,
  abdominalMassAt: updatedAt,
  complications: complications.length > 0 ? complications : null,
});

const RELEASES = [
  { version: 1, answersOf: upgraded },
  { version: 2, answersOf: (answers) => answers },
];

describe.each(RELEASES)('format $version', ({ version, answersOf }) => {
  const file = `${fixture(`backup-v${version}.json`)}`;

  async function expectWholeDiary() {
    const { version: _, exportedAt, settings, dailyAssessments, ...content } = JSON.parse(file);
    const diary = JSON.parse(await backUp());
    expect(diary).toMatchObject({ ...content, dailyAssessments: dailyAssessments.map(answersOf) });
    expect(diary.notes[0].text).toBe('Café soup, "mild" 🍲\nSlept badly');
    expect(await storedTotals()).toEqual({ '2026-03-01': null, '2026-03-02': 0, '2026-03-03': 10 });
    expect(await storedSettings()).toMatchObject({ ...settings, onboarded: true });

    await add(bowel('2026-03-03T20:00Z', 6));
    expect((await storedTotals())['2026-03-03']).toBe(11);
  }

  test('its database opens whole, and takes new entries', async () => {
    disk.bytes = new Uint8Array(fixture(`diary-v${version}.db`));
    await regroupDays('Europe/London', () => {});
    await expectWholeDiary();
    expect((await read(readFiles)).map(({ kind }) => kind).sort()).toEqual(['csv', 'csv_key']);
  });

  test('its backup restores whole', async () => {
    await restore(file);
    await expectWholeDiary();
  });
});
