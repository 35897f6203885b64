import { COMPLICATIONS } from '@/constants/scales';
import { i18n } from '@/locales';
import { describeEffect } from '@/wording/describeEffect';
import {
  bandOf,
  doubtsOf,
  mayBeTooLow,
  painLevelOf,
  pointsOf,
  scoreDay,
  standingOf,
} from '@/utils/hbi';
import { assessmentOf } from '@/utils/entries';
import { noRecords } from '@/utils/records';
import { warningSignsOf } from '@/utils/warningSigns';
import { explainScore, markedScore, nameScore } from '@/wording/describeScore';
import { bowel, mass, pain, wellBeing } from '../support/entries';

const DAY = '2026-03-03';
const NEXT_DAY = '2026-03-04';
const NOON = `${DAY}T12:00:00Z`;

const day = ({ feel = 0, lump = 0, pains = [], stools = [], ticked = [], blood = false }: any) => ({
  ...noRecords(),
  dailyAssessments: [
    { ...assessmentOf(DAY, []), wellBeing: feel, abdominalMass: lump, complications: ticked },
  ],
  painReadings: pains.map((score) => pain(NOON, score)),
  bowelMovements: stools.map((type) => bowel(NOON, type, { blood })),
});
const score = (parts) => scoreDay(DAY, day(parts));

test.each([
  [0, 0, 'none'],
  [1, 1, 'mild'],
  [3, 1, 'mild'],
  [4, 2, 'moderate'],
  [6, 2, 'moderate'],
  [7, 3, 'severe'],
  [10, 3, 'severe'],
])('pain %i gives %i points and is called %s', (rating, points, level) => {
  expect(score({ pains: [rating] })).toMatchObject({ pain: points, total: points });
  expect(painLevelOf(rating)).toBe(level);
});

test('the highest pain of the day counts, whenever it came', () => {
  expect(score({ pains: [2, 7, 0] }).pain).toBe(3);
});

test.each([
  [0, 'remission'],
  [4, 'remission'],
  [5, 'mild'],
  [7, 'mild'],
  [8, 'moderate'],
  [16, 'moderate'],
  [17, 'severe'],
  [60, 'severe'],
])('%i liquid stools, with no cap, are %s', (total, band) => {
  expect(score({ stools: Array(total).fill(7) })).toMatchObject({ total, band });
  expect(bandOf(total)).toBe(band);
});

test('only types 6 and 7 are liquid', () => {
  expect([1, 2, 3, 4, 5, 6, 7].map((type) => score({ stools: [type] }).total)).toEqual([
    0, 0, 0, 0, 0, 1, 1,
  ]);
});

test('every part adds to the total', () => {
  expect(score({ feel: 4, lump: 3, pains: [10], stools: [6, 7], ticked: COMPLICATIONS })).toEqual({
    date: DAY,
    wellBeing: 4,
    pain: 3,
    liquidStools: 2,
    mass: 3,
    complicationsCount: 8,
    total: 20,
    band: 'severe',
    peakPain: 10,
    movements: 2,
    pointsMoved: false,
    warningSigns: ['severePain', 'tenderMass', 'abscess', 'newFistula', 'uveitis'],
  });
});

test.each([
  [{ feel: null, lump: 1 }, 2, 'Still to answer: well-being'],
  [{ feel: 2, lump: null }, 3, 'Still to answer: lump'],
  [{ feel: null, lump: null }, 1, 'Still to answer: well-being, lump'],
])('%j is incomplete, and keeps the points it has', (parts, points, caveat) => {
  const snapshot = score({ ...parts, stools: [7] });
  expect(snapshot).toMatchObject({ total: null, band: 'incomplete' });
  expect(pointsOf(snapshot)).toBe(points);
  expect(explainScore(snapshot, NEXT_DAY, i18n.t)).toBe(caveat);
});

const RECORDED = { pains: [0], stools: [4] };

test.each([
  [{}, []],
  [{ feel: null }, ['noWellBeing']],
  [{ pains: [] }, ['noPain']],
  [{ stools: [] }, ['noMovements']],
  [{ lump: null }, ['noMass']],
  [{ ticked: null }, ['noComplications']],
])('a finished day with %j is in doubt for %j', (gap, doubts) => {
  const snapshot = score({ ...RECORDED, ...gap });
  expect(doubtsOf(snapshot, NEXT_DAY)).toEqual(doubts);
  expect(mayBeTooLow(snapshot, NEXT_DAY)).toBe(doubts.length > 0);
});

test('so is a day that is not over, or that lost points to a time zone', () => {
  expect(doubtsOf(score(RECORDED), DAY)).toEqual(['dayNotOver']);
  const asLogged = day({ ...RECORDED, stools: [4, 7] });
  expect(doubtsOf(scoreDay(DAY, day(RECORDED), asLogged), NEXT_DAY)).toEqual(['pointsMoved']);
});

test('"No bowel movement" is an answer, and leaves no doubt', () => {
  const records = day({ pains: [0] });
  records.dailyAssessments[0].noMovement = true;
  expect(standingOf(scoreDay(DAY, records), NEXT_DAY)).toBe('remission');
});

test.each([
  [{}, NEXT_DAY, '0', 'Remission', ''],
  [{}, DAY, '0*', 'Low so far', 'Remission range'],
  [{ pains: [] }, DAY, '0*', 'Low so far', 'Remission range. Pain not recorded'],
  [
    { pains: [] },
    NEXT_DAY,
    '0*',
    'Low score',
    'Remission range. May be too low: pain not recorded',
  ],
  [{ blood: true }, NEXT_DAY, '0', 'Low score', ''],
  [{ blood: true }, DAY, '0*', 'Low so far', ''],
  [{ feel: 4, lump: 1 }, DAY, '5*', 'Mild so far', ''],
  [{ feel: 4, lump: 1, stools: [] }, NEXT_DAY, '5*', 'Mild', 'May be too low: stools not recorded'],
  [{ feel: 4, lump: null }, NEXT_DAY, '4*', 'Incomplete', 'Still to answer: lump'],
])('%j, seen on %s, reads %s, %s', (parts, today, ...words) => {
  const snapshot = score({ ...RECORDED, ...parts });
  expect([markedScore, nameScore, explainScore].map((say) => say(snapshot, today, i18n.t))).toEqual(
    words,
  );
});

test.each([
  [{ pains: [6], lump: 2, stools: [7], ticked: ['arthralgia', 'anal_fissure'] }, []],
  [{ stools: [4], blood: true }, ['blood']],
  [{ pains: [7] }, ['severePain']],
  [{ lump: 3 }, ['tenderMass']],
  [{ ticked: ['uveitis', 'new_fistula'] }, ['newFistula', 'uveitis']],
])('%j names the warning signs %j', (parts, signs) => {
  expect(warningSignsOf(day(parts))).toEqual(signs);
});

test('pain 10 with an abscess totals 4, and both are named', () => {
  const parts = { pains: [10], ticked: ['abscess'] };
  expect(score(parts)).toMatchObject({ total: 4, band: 'remission' });
  expect(warningSignsOf(day(parts))).toEqual(['severePain', 'abscess']);
});

test.each([
  [{}, bowel(NOON, 7), 'The day’s HBI goes from 0 to 1'],
  [{ pains: [6] }, pain(NOON, 4), 'The day’s HBI stays at 2'],
  [{ feel: null }, wellBeing(DAY, 3), 'The day’s HBI becomes 3'],
  [{ feel: null }, pain(NOON, 5), 'Adds 2 points to the day’s HBI'],
  [{ feel: null }, bowel(NOON, 4), 'Leaves the day’s points as they are'],
  [{ feel: null, lump: 2 }, mass(DAY, 1), 'Takes 1 point off the day’s HBI'],
])('a form says what it does to the day %j', (parts, after, line) => {
  expect(describeEffect(DAY, day(parts), [{ before: null, after }], i18n.t)).toBe(line);
});
