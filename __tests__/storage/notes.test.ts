import { commitChanges } from '@/storage/changes';
import { readNotePage } from '@/storage/notes';
import { setClock } from '../support/device';
import { add, note } from '../support/entries';
import { disk } from '../support/sqlite';

const pageOf = (search, after = null, signal = new AbortController().signal) =>
  readNotePage(search, after, signal);

async function textsOf(search) {
  const pages = [await pageOf(search)];
  while (pages.at(-1).hasMore) pages.push(await pageOf(search, pages.at(-1).notes.at(-1)));
  return pages.flatMap(({ notes }) => notes.map(({ text }) => text));
}

beforeEach(() => setClock('2026-03-05T14:00:00Z'));

const TEXTS = [
  'Crème brûlée',
  'Cafe\u0301 stop',
  'Down 50% today',
  'dose_2',
  'Οδός Straße',
  "it's a\\b",
];

test.each([
  ['CREME BRULEE', TEXTS[0]],
  ['café s', TEXTS[1]],
  ['stöp', TEXTS[1]],
  ['%', TEXTS[2]],
  ['_', TEXTS[3]],
  ['ΟΔΟΣ strasse', TEXTS[4]],
  ["'s a\\", TEXTS[5]],
])('a search for %s finds only "%s"', async (search, text) => {
  await add(...TEXTS.map((one) => note('2026-03-01T09:00Z', one)));
  expect(await textsOf(search)).toEqual([text]);
});

describe('in 1,000 notes, seven to a minute', () => {
  const texts = Array.from(
    { length: 1000 },
    (_, at) => `Note ${at}${at % 20 === 3 ? ' rare' : ''}`,
  );
  beforeEach(() =>
    commitChanges(
      texts.map((text, at) => {
        const minute = Date.parse('2026-03-01') + Math.floor(at / 7) * 60_000;
        const id = `00000000-0000-4000-8000-${String(at).padStart(12, '0')}`;
        return { before: null, after: { ...note(minute, text), id } };
      }),
    ),
  );

  test.each(['', 'rare', 'Note 3 '])(
    'the pages of "%s" have each match once, newest first',
    async (search) => {
      expect(await textsOf(search)).toEqual(
        texts.filter((text) => text.includes(search)).reverse(),
      );
    },
  );

  test('a page is read along the index of times, however many notes there are', async () => {
    const statements = [];
    disk.onStatement = (sql) => statements.push(sql);
    await pageOf('', (await pageOf('')).notes.at(-1));
    expect(statements).toHaveLength(2);
    const plans = statements.map((sql) => disk.rows(`EXPLAIN QUERY PLAN ${sql}`)[0].at(-1));
    expect(plans[0]).toBe('SCAN notes USING INDEX notes_by_time');
    expect(plans[1]).toMatch(/^SEARCH notes USING INDEX notes_by_time/);
  });

  test('a search stops when it is aborted', async () => {
    const controller = new AbortController();
    const reading = pageOf('nowhere', null, controller.signal);
    controller.abort();
    await expect(reading).rejects.toThrow('no longer wanted');
  });
});
