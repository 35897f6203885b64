import * as fc from 'fast-check';
import { commitChanges, revertChanges } from '@/storage/changes';
import { destroyDatabase } from '@/storage/database';
import { regroupDays } from '@/storage/snapshots';
import { dayOf } from '@/utils/days';
import { entriesOf, keyOf } from '@/utils/entries';
import { scoreDays } from '@/utils/hbi';
import { backUp, phones, restore } from '../support/backups';
import { setClock, setZone } from '../support/device';
import {
  bowel,
  complications,
  mass,
  noMovement,
  note,
  pain,
  signs,
  weight,
  wellBeing,
} from '../support/entries';
import { storedDiary, storedRecords } from '../support/stored';

const DAYS = ['2025-01-01', '2025-01-02'];
const START = Date.parse('2027-01-01T12:00:00Z');
const ZONES = ['Europe/London', 'America/Los_Angeles', 'Asia/Tokyo'];
const SKEWS = [-400, -1, 0, 1, 400].map((days) => days * 86_400_000);

const timeOf = (n) => `${DAYS[n % 2]}T${n % 3 ? '23' : '02'}:00:00.000Z`;
const MAKERS = {
  bowel: (n) => bowel(timeOf(n), 1 + (n % 7)),
  pain: (n) => pain(timeOf(n), n % 11),
  note: (n) => note(timeOf(n), `Note ${n}`, n % 2 === 0),
  weight: (n) => weight(DAYS[n % 2], 50 + (n % 50)),
  'well-being': (n) => wellBeing(DAYS[n % 2], n % 5),
  mass: (n) => mass(DAYS[n % 2], (n >> 1) % 4),
  complications: (n) => complications(DAYS[n % 2], n % 3 ? ['abscess'] : []),
  signs: (n) => signs(DAYS[n % 2], n % 3 ? ['fever'] : ['vomiting']),
  'no-movement': (n) => noMovement(DAYS[n % 2]),
};

/** `entry` with the values of a new one, and with its date too if it `moves`. */
function reworked(entry, n, moves) {
  const { id, date, occurredAt, loggedOn, utcOffset, createdAt, ...values } = MAKERS[entry.kind](n);
  if (!moves) return { ...entry, ...values };
  return date ? { ...entry, date } : { ...entry, occurredAt, loggedOn: dayOf(occurredAt) };
}

const CHANGES = ['add', 'edit', 'move', 'delete'];

function changeFor(action, held, n) {
  const makers = Object.values(MAKERS);
  const before = held[n % held.length];
  if (action === 'add') {
    const entry = makers[(n >> 4) % makers.length](n);
    // So that two runs of the same steps give it the same id.
    return { before: null, after: entry.id ? { ...entry, id: `id-${Date.now()}` } : entry };
  }
  if (!before || !CHANGES.includes(action)) return null;
  return {
    before,
    after: action === 'delete' ? null : reworked(before, n >> 2, action === 'move'),
  };
}

const content = (entry) => entry && { ...entry, updatedAt: null };

async function play(steps) {
  await destroyDatabase();
  setZone(ZONES[0]);
  const pickUp = phones();
  // Apart from the app: each action on a key, and which actions its phone knew of at the time.
  const actions = [];
  const state = {
    A: { skew: 0, zone: ZONES[0], knows: new Set() },
    B: { skew: 0, zone: ZONES[0], knows: new Set() },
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
  };

  for (const [turn, { name, action, n, undone }] of steps.entries()) {
    const phone = state[name];
    await pickUp(name);
    setZone(phone.zone);
    jest.setSystemTime(START + turn * 1000 + phone.skew);
    const held = entriesOf(await storedRecords());
    const change = changeFor(action, held, n);
    if (change) {
      const committed = await commitChanges([change]);
      // An action that is undone is no action: the expected ends know nothing of it.
      if (undone) await revertChanges(committed.changes);
      else noteDown(phone, committed);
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
      undone: fc.noBias(fc.constantFrom(false, false, true)),
    }),
    { minLength: 25, maxLength: 45 },
  );
const ACTIONS = [
  'add',
  'add',
  'edit',
  'move',
  'delete',
  'add',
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

test('an action and its Undo change no later merge', async () => {
  setClock(new Date(START).toISOString());
  await fc.assert(
    fc.asyncProperty(stepsOf(...ACTIONS), async (steps) => {
      const skipped = steps.map((step) =>
        step.undone && CHANGES.includes(step.action) ? { ...step, action: 'nothing' } : step,
      );
      expect((await play(steps)).ends).toEqual((await play(skipped)).ends);
    }),
    { seed: 1904, numRuns: 15 },
  );
});
