import { screen } from 'expo-router/testing-library';
import { launchAndOnboard, setTextScale, pick, tap, wait } from '../support/app';
import { setClock } from '../support/device';
import { add, bowel, noMovement } from '../support/entries';
import { storedRecords } from '../support/stored';

const TODAY = '2026-03-03';
const YESTERDAY = '2026-03-02';

const shown = (id) => screen.getByTestId(id);
const offered = (id) => screen.queryByTestId(id) !== null;
const times = async () =>
  (await storedRecords()).bowelMovements.map(({ occurredAt }) => occurredAt.slice(0, 16));
const thrice = (time) => Array(3).fill(time);

beforeEach(() => {
  setClock(`${TODAY}T09:00:00Z`);
  setTextScale(1);
});

test('three each at Evening, Night and Morning all go to the day shown', async () => {
  await launchAndOnboard();
  await tap('previous-day', 'quick-bristol-7');
  expect(shown('entry-time')).toHaveTextContent('12:00');
  await tap('evening', 'count-3', 'save-another', 'night', 'count-3');
  expect(shown('when-remark')).toHaveTextContent('In the night from Sun 1 Mar to Mon 2 Mar');
  await tap('save-another', 'morning', 'count-3', 'save');
  expect(await times()).toEqual(
    ['03:00', '08:00', '20:00'].flatMap((time) => thrice(`${YESTERDAY}T${time}`)),
  );
});

test('a typed time keeps the date, also after an evening is saved', async () => {
  await launchAndOnboard();
  await tap('previous-day', 'quick-bristol-7', 'evening', 'save-another');
  await pick('entry-time', new Date(2000, 0, 1, 2, 30));
  await tap('save');
  expect(await times()).toEqual([`${YESTERDAY}T02:30`, `${YESTERDAY}T20:00`]);
});

test('nine saved with "Save and add another" are still nine after Done', async () => {
  await launchAndOnboard();
  await tap('part-bowel', 'bristol-6', ...Array(9).fill('save-another'));
  expect(shown('day-tally')).toHaveTextContent('This day has 9 bowel movements');
  await tap('blood');
  expect(shown('save')).toHaveTextContent('Save');
  await tap('blood');
  expect(shown('save')).toHaveTextContent('Done');
  await tap('save');
  expect(screen).toHavePathname('/');
  expect(await times()).toHaveLength(9);
});

test('the form undoes its last save, once', async () => {
  await launchAndOnboard();
  await tap('part-bowel', 'bristol-6', 'save-another', 'night', 'count-3', 'save-another', 'undo');
  expect(shown('toast')).toHaveTextContent('3 bowel movements removed');
  expect(shown('day-tally')).toHaveTextContent('This day has 1 bowel movement');
  expect(offered('undo')).toBe(false);
});

test.each([
  [['on-yesterday'], `${YESTERDAY}T12:00`],
  [['on-yesterday', 'evening'], `${YESTERDAY}T20:00`],
  [['ago-0'], `${TODAY}T00:15`],
  [['ago-15'], `${TODAY}T00:00`],
])('at 00:15 the form asks when three stools were, and takes %j', async (answer, time) => {
  setClock(`${TODAY}T00:15:00Z`);
  await launchAndOnboard();
  await tap('part-bowel', 'bristol-6', 'count-3');
  expect(shown('when-remark')).toHaveTextContent(/When were they/);
  expect(shown('ago-0')).not.toBeChecked();
  await tap('save');
  expect(shown('problem')).toHaveTextContent(/When were they/);
  expect(await times()).toEqual([]);
  await tap(...answer, 'save');
  expect(await times()).toEqual(thrice(time));
});

test.each([
  ['02:59', []],
  ['09:00', ['night', 'morning']],
  ['21:00', ['night', 'morning', 'afternoon', 'evening']],
])('at %s today offers the parts of the day %j', async (time, parts) => {
  setClock(`${TODAY}T${time}:00Z`);
  await launchAndOnboard();
  await tap('part-bowel');
  expect(['night', 'morning', 'afternoon', 'evening'].filter(offered)).toEqual(parts);
});

test('"15 min ago" just after midnight is yesterday, and the form shows it', async () => {
  setClock(`${TODAY}T00:05:00Z`);
  await launchAndOnboard();
  await tap('part-bowel', 'bristol-6', 'ago-15');
  expect(shown('on-yesterday')).toBeChecked();
  await tap('save');
  expect(await times()).toEqual([`${YESTERDAY}T23:50`]);
});

describe('No bowel movement', () => {
  const answeredDays = async () => (await storedRecords()).dailyAssessments.map(({ date }) => date);

  test('shows in the row and the list, and can be moved, deleted and put back', async () => {
    await launchAndOnboard();
    await tap('part-bowel', 'no-movement', 'save');
    expect(shown('part-bowel')).toHaveTextContent(/none today0 pts/);
    expect(shown('entry-row')).toHaveTextContent(/No bowel movement/);
    await tap('entry-row', 'on-yesterday', 'save');
    expect(await answeredDays()).toEqual([YESTERDAY]);
    await wait(6000);
    await tap('previous-day', 'entry-row', 'delete');
    expect(await answeredDays()).toEqual([]);
    await tap('undo');
    expect(await answeredDays()).toEqual([YESTERDAY]);
  });

  test('can be corrected to a movement', async () => {
    await add(noMovement(YESTERDAY));
    await launchAndOnboard();
    await tap('previous-day', 'entry-row', 'bristol-2', 'save');
    expect(await times()).toEqual([`${YESTERDAY}T12:00`]);
    expect(await answeredDays()).toEqual([]);
  });

  test('is neither offered nor shown while the day has a movement', async () => {
    await add(noMovement(TODAY));
    await launchAndOnboard();
    await tap('quick-bristol-4');
    expect(shown('entry-row')).toHaveTextContent(/Type 4/);
    await tap('add', 'add-bowel');
    expect(offered('no-movement')).toBe(false);
  });

  test('is refused when the date is changed to a day that has one', async () => {
    await add(bowel(`${YESTERDAY}T09:00Z`, 4));
    await launchAndOnboard();
    await tap('part-bowel', 'no-movement', 'on-yesterday', 'save');
    expect(shown('problem')).toHaveTextContent(/This day has a bowel movement/);
    expect(await answeredDays()).toEqual([]);
  });
});
