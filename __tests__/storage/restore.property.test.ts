import * as fc from 'fast-check';
import { commitChanges, revertChanges } from '@/storage/changes';
import { destroyDatabase } from '@/storage/database';
import { regroupDays } from '@/storage/snapshots';
import { dayOf } from '@/utils/days';
import { entriesOf, keyOf } from '@/utils/entries';
import { scoreDays } from '@/utils/hbi';
import { backUp, phones, restore } from '../support/backups';
import { setClock, setZone } from '../support/device';
import { bowel, complications, mass, note, pain, weight, wellBeing } from '../support/entries';
import { storedDiary, storedRecords } from '../support/stored';

const DAYS = ['2025-01-01', '2025-01-02'];
const START = Date.parse('2027-01-01T12:00:00Z');
const ZONES = ['Europe/London', 'America/Los_Angeles', 'Asia/Tokyo'];
const SKEWS = [-400, -1, 0, 1, 400].map((days) => days * 86_400_000);

const timeOf = (n) => `${DAYS[n % 2]}T${n % 3 ? '23' : '02'}:00:00.000Z`;
const MAKERS = {
  bowel: (n) => bowel(timeOf(n), 1 + (n % 7)),
  pain: (n) => pain(timeOf(n), n % 11),
  note: (n) => note(timeOf(n), `Note ${n}`),
  weight: (n) => weight(DAYS[n % 2], 50 + (n % 50)),
  'well-being': (n) => wellBeing(DAYS[n % 2], n % 5),
  mass: (n) => mass(DAYS[n % 2], (n >> 1) % 4),
  complications: (n) => complications(DAYS[n % 2], n % 3 ? ['abscess'] : []),
};

/** `entry` with the values of a new one, and with its date too if it `moves`. */
function reworked(entry, n, moves) {
  const { id, date, occurredAt, loggedOn, createdAt, ...values } = MAKERS[entry.kind](n);
  if (!moves) return { ...entry, ...values };
  return date ? { ...entry, date } : { ...entry, occurredAt, loggedOn: dayOf(occurredAt) };
}

const content = (entry) => entry && { ...entry, updatedAt: null };

async function play(steps) {
  await destroyDatabase();
  setZone(ZONES[0]);
  const pickUp = phones();
  // Apart from the app: each action on a key, and which actions its phone knew of at the time.
  const actions = [];
  const state = {
    A: { skew: 0, zone: ZONES[0], knows: new Set(), last: null },
    B: { skew: 0, zone: ZONES[0], knows: new Set(), last: null },
  };
  const files = [];
  const noteDown = (phone, { changes }) => {
    for (const { before, after } of changes) {
      const action = {
        key: keyOf(after ?? before),
        value: content(after),
        saw: new Set(phone.knows),
      };
      actions.push(action);
      phone.knows.add(action);
    }
    return changes;
  };

  for (const [turn, { name, action, n }] of steps.entries()) {
    const phone = state[name];
    await pickUp(name);
    setZone(phone.zone);
    jest.setSystemTime(START + turn * 1000 + phone.skew);
    const held = entriesOf(await storedRecords());
    const before = held[n % held.length];
    const commit = async (change) => (phone.last = noteDown(phone, await commitChanges([change])));

    if (action === 'add')
      await commit({ before: null, after: Object.values(MAKERS)[(n >> 4) % 7](n) });
    if (action === 'edit' && before)
      await commit({ before, after: reworked(before, n >> 2, false) });
    if (action === 'move' && before)
      await commit({ before, after: reworked(before, n >> 2, true) });
    if (action === 'delete' && before) await commit({ before, after: null });
    if (action === 'undo' && phone.last) {
      // It is refused once a restore has brought something newer.
      noteDown(phone, await revertChanges(phone.last).catch(() => ({ changes: [] })));
      phone.last = null;
    }
    if (action === 'clock') phone.skew = SKEWS[n % SKEWS.length];
    if (action === 'zone') {
      setZone((phone.zone = ZONES[n % ZONES.length]));
      await regroupDays(phone.zone, () => {});
    }
    if (action === 'backUp') files.push({ text: await backUp(), knows: [...phone.knows] });
    if (action === 'restore' && files.length > 0) {
      const file = files[n % files.length];
      await restore(file.text);
      file.knows.forEach((known) => phone.knows.add(known));
    }
    const { records, snapshots } = await storedDiary();
    expect(snapshots).toEqual(scoreDays(records).map(({ snapshot }) => snapshot));
  }

  for (const name of ['A', 'B']) {
    await pickUp(name);
    files.push({ text: await backUp() });
  }
  setZone(ZONES[0]);
  const ends = [];
  for (const name of ['A', 'B', 'a new phone']) {
    await pickUp(name);
    await regroupDays(ZONES[0], () => {});
    for (const { text } of files.reverse()) await restore(text);
    ends.push(await storedDiary());
  }
  return { actions, ends };
}

const stepsOf = (...actions) =>
  fc.array(
    fc.record({
      name: fc.constantFrom('A', 'B'),
      action: fc.noBias(fc.constantFrom(...actions)),
      n: fc.noBias(fc.nat(999)),
    }),
    { minLength: 25, maxLength: 45 },
  );
const ACTIONS = [
  'add',
  'add',
  'edit',
  'move',
  'delete',
  'undo',
  'zone',
  'backUp',
  'restore',
  'restore',
];

test.each([
  ['true clocks, the last action on each entry', ACTIONS, (own) => own.slice(-1)],
  [
    'wrong clocks, an action that no other knowingly replaced',
    [...ACTIONS, 'clock'],
    (own) => own.filter((action) => !own.some(({ saw }) => saw.has(action))),
  ],
])('two diaries that swap backups end equal: with %s stands', async (_, names, mayStand) => {
  setClock(new Date(START).toISOString());
  await fc.assert(
    fc.asyncProperty(stepsOf(...names), async (steps) => {
      const { actions, ends } = await play(steps);
      expect(ends).toEqual([ends[0], ends[0], ends[0]]);
      const { records, snapshots } = ends[0];
      expect(snapshots).toEqual(scoreDays(records).map(({ snapshot }) => snapshot));

      const held = new Map(entriesOf(records).map((entry) => [keyOf(entry), content(entry)]));
      for (const key of new Set([...held.keys(), ...actions.map((action) => action.key)])) {
        const own = actions.filter((action) => action.key === key);
        expect(mayStand(own).map(({ value }) => value)).toContainEqual(held.get(key) ?? null);
      }
    }),
    { seed: 1932, numRuns: 25 },
  );
});
