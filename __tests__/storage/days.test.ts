import { regroupDays } from '@/storage/snapshots';
import { atClockTime, countDays, dayOf, instantsOf, isDay, shiftDay } from '@/utils/days';
import { setClock, setZone } from '../support/device';
import { add, bowel, mass, weight, wellBeing } from '../support/entries';
import { storedRecords, storedSnapshots } from '../support/stored';

const stoolsByDay = async () =>
  Object.fromEntries((await storedSnapshots()).map((day) => [day.date, day.liquidStools]));

beforeEach(() => setClock('2027-01-01T12:00:00Z'));

test('London, 25 October 2026: three movements fall on the 25-hour day', async () => {
  await add(...['00:30', '01:30', '23:30'].map((time) => bowel(`2026-10-25T${time}Z`, 7)));
  expect(await stoolsByDay()).toEqual({ '2026-10-25': 3 });
});

describe.each([
  ['Europe/London', '2026-03-29', '2026-03-29T00:00Z', 23],
  ['Europe/London', '2026-10-25', '2026-10-24T23:00Z', 25],
  ['America/New_York', '2026-03-08', '2026-03-08T05:00Z', 23],
  ['America/New_York', '2026-11-01', '2026-11-01T04:00Z', 25],
  ['America/St_Johns', '2026-11-01', '2026-11-01T02:30Z', 25],
  ['Asia/Kolkata', '2026-06-01', '2026-05-31T18:30Z', 24],
  ['Asia/Kathmandu', '2026-06-01', '2026-05-31T18:15Z', 24],
  ['Australia/Lord_Howe', '2026-04-05', '2026-04-04T13:00Z', 24.5],
  ['Australia/Lord_Howe', '2026-10-04', '2026-10-03T13:30Z', 23.5],
  // This day has no midnight.
  ['America/Santiago', '2026-09-06', '2026-09-06T04:00Z', 23],
  ['Pacific/Kiritimati', '2026-06-01', '2026-05-31T10:00Z', 24],
])('%s, %s', (zone, day, first, hours) => {
  const from = Date.parse(first);
  const until = from + hours * 3_600_000;
  const iso = (ms) => new Date(ms).toISOString();
  beforeEach(() => setZone(zone));

  test(`lasts ${hours} hours`, () => {
    expect(instantsOf({ start: day, end: day })).toEqual({ from: iso(from), until: iso(until) });
    expect(countDays({ start: shiftDay(day, -3), end: shiftDay(day, 3) })).toBe(7);
    expect(dayOf(atClockTime(day, new Date(2026, 0, 15, 0, 30)))).toBe(day);
  });

  test('holds its first and last moment, when saved and when rebuilt', async () => {
    await add(...[from - 1, from, until - 1, until].map((ms) => bowel(iso(ms), 7)));
    const expected = { [shiftDay(day, -1)]: 1, [day]: 2, [shiftDay(day, 1)]: 1 };
    expect(await stoolsByDay()).toEqual(expected);
    await regroupDays(zone, () => {});
    expect(await stoolsByDay()).toEqual(expected);
  });
});

test('a new zone regroups timed entries, and leaves dated ones where they are', async () => {
  const day = '2026-03-03';
  await add(bowel(`${day}T02:00Z`, 7), wellBeing(day, 1), mass(day, 0), weight(day, 70));
  const records = await storedRecords();

  setZone('America/New_York');
  await regroupDays('America/New_York', () => {});
  expect(await storedSnapshots()).toMatchObject([
    { date: '2026-03-02', liquidStools: 1, total: null },
    { date: day, liquidStools: 0, total: 1 },
  ]);
  expect(await storedRecords()).toEqual(records);
});

test('the second 01:30 of the night the clocks go back stays the second', () => {
  const second = new Date('2026-10-25T01:30:00Z');
  expect(atClockTime('2026-10-25', second)).toEqual(second);
});

test('only real dates are days', () => {
  expect(['2024-02-29', '2026-02-29', '2026-3-3', ''].map(isDay)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test.each([
  ['Asia/Tokyo', '2020-12-31T20:00Z', '2021-01-01'],
  ['America/Los_Angeles', '2021-01-01T02:00Z', '2020-12-31'],
])('a rebuild in %s finds an entry whose local year is not its UTC one', async (zone, at, day) => {
  await add(bowel(at, 7), bowel('2026-06-01T12:00Z', 7));
  setZone(zone);
  await regroupDays(zone, () => {});
  expect(await stoolsByDay()).toEqual({ [day]: 1, '2026-06-01': 1 });
});
