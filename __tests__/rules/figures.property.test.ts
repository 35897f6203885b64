import * as fc from 'fast-check';
import { COMPLICATIONS, SIGNS, TOPICS } from '@/constants/scales';
import { DAY_FIGURES, lastDaysRecorded } from '@/utils/dayFigures';
import { shiftDay } from '@/utils/days';
import { formatDay } from '@/wording/dateFormats';
import { figuresOf, unscoredSignFigures } from '@/wording/rangeFigures';
import { diaryOf } from '../support/exampleDiaries';
import { inWords, summaryOf, TODAY } from '../support/summaries';

const upTo = (max) => fc.integer({ min: 0, max });
const parts = {
  ...{ formed: upTo(2), liquid: upTo(4), night: upTo(2), urgent: upTo(2), blood: upTo(2) },
  ...{ pain: upTo(10), wellBeing: upTo(4), mass: upTo(3), kg: fc.integer({ min: 60, max: 63 }) },
  complications: fc.subarray([...COMPLICATIONS], { maxLength: 2 }),
  signs: fc.subarray([...SIGNS], { minLength: 1 }),
  noMovement: fc.constant(true),
};
const sometimes = (arbitrary) =>
  fc.oneof(arbitrary, fc.constant(undefined), fc.constant(undefined));
const partlyLogged = fc.record(
  Object.fromEntries(Object.entries(parts).map(([name, part]) => [name, sometimes(part)])),
);
const diaries = fc.array(fc.oneof(partlyLogged, fc.constant({})), { minLength: 1, maxLength: 25 });

/** A day's numbers, straight from its sketch. Undefined was not recorded. */
function naiveDay(sketch, day) {
  const { formed = 0, liquid = 0, pain, wellBeing, mass, complications, signs, kg } = sketch;
  const stools = formed + liquid || (sketch.noMovement ? 0 : undefined);
  const ofStools = (count = 0) => (stools === undefined ? undefined : Math.min(count, stools));
  const painPoints = pain === undefined ? pain : [1, 4, 7].filter((from) => pain >= from).length;
  const given = [wellBeing, painPoints, ofStools(liquid), mass, complications?.length].filter(
    (points) => points !== undefined,
  );
  return {
    ...{ day, stools, pain, wellBeing, mass, complications, signs, kg },
    ...{ liquid: ofStools(liquid), night: ofStools(sketch.night) },
    ...{ urgent: ofStools(sketch.urgent), blood: ofStools(sketch.blood) },
    hbi: given.length > 0 ? given.reduce((sum, points) => sum + points) : undefined,
    mark: given.length < 5 || day === TODAY ? '*' : '',
  };
}

/** Every figure that the days should give, by its name. */
function naiveFigures(days, t) {
  const date = ({ day }) => formatDay(day, 'short', 'en-GB');
  const count = (found) => `${found.length} ${found.length === 1 ? 'day' : 'days'}`;
  const having = (field) => days.filter((day) => day[field] !== undefined);
  const extreme = (field, pick = Math.max) => {
    const value = pick(...having(field).map((day) => day[field]));
    return days.findLast((day) => day[field] === value);
  };
  const highest = (field) => `${extreme(field)[field]} on ${date(extreme(field))}`;
  const average = (field) => {
    const over = having(field).filter(({ day }) => day !== TODAY);
    if (over.length === 0) return '– (today is left out)';
    const sum = over.reduce((total, day) => total + day[field], 0);
    return `${(Math.round((sum * 10) / over.length) / 10).toFixed(1)} over ${count(over)}`;
  };
  const tally = (test) => {
    const found = days.filter(test);
    return found.length > 0 ? `${count(found)} (last ${date(found.at(-1))})` : '0 days';
  };
  const atLeast = (field, least) =>
    `${days.filter((day) => day[field] >= least).length} of ${count(having(field))}`;
  const weighed = (day) => `${day.kg} kg on ${date(day)}`;

  const figures = {};
  if (having('hbi').length > 0) {
    figures['Worst day'] = highest('hbi').replace(' ', `${extreme('hbi').mark} `);
    figures['5 points or more'] = atLeast('hbi', 5);
  }
  if (having('stools').length > 0) {
    figures['Average a day'] = average('stools');
    figures['Average loose'] = average('liquid');
    figures['Most in a day'] = highest('stools');
    figures['At night'] = tally(({ night }) => night);
    figures['Urgent'] = tally(({ urgent }) => urgent);
    figures['With blood'] = tally(({ blood }) => blood);
  }
  if (having('pain').length > 0) {
    figures['Average daily peak'] = average('pain');
    figures['Peak'] = highest('pain');
  }
  if (having('wellBeing').length > 0) figures['Poor or worse'] = atLeast('wellBeing', 2);
  const findings = [
    ...COMPLICATIONS.map((code) => [
      t(`scales.complication.${code}.name`),
      (day) => day.complications?.includes(code),
    ]),
    ...SIGNS.map((sign) => [t(`scales.sign.${sign}.name`), (day) => day.signs?.includes(sign)]),
    ['Lump or possible lump', ({ mass }) => mass > 0],
  ];
  for (const [name, test] of findings) if (days.some(test)) figures[name] = tally(test);
  if (['complications', 'mass', 'signs'].some((field) => having(field).length > 0)) {
    const answered = having('complications');
    const none = answered.length > 0 && answered.every((day) => day.complications.length === 0);
    figures['Answered'] = count(answered) + (none ? ' (no complications)' : '');
  }
  if (having('kg').length > 0) {
    figures['Latest'] = weighed(having('kg').at(-1));
    figures['Highest'] = weighed(extreme('kg'));
    figures['Lowest'] = weighed(extreme('kg', Math.min));
  }
  return figures;
}

test('every figure and row of a sparse, partly logged diary agrees with a naive count', () => {
  const check = (sketches, length, daysBack) => {
    const end = shiftDay(TODAY, -daysBack);
    const days = sketches
      .map((sketch, at) => naiveDay(sketch, shiftDay(TODAY, at + 1 - sketches.length)))
      .filter(({ day }) => day <= end && day > shiftDay(end, -length));
    const wording = inWords(summaryOf(diaryOf(sketches, TODAY), length, end));

    const shown = [
      ...unscoredSignFigures(wording),
      ...TOPICS.flatMap((topic) => figuresOf(topic, wording)),
    ];
    expect(
      Object.fromEntries(
        shown.map(({ name, value, detail }) => [name, `${value} ${detail}`.trim()]),
      ),
    ).toEqual(naiveFigures(days, wording.t));

    const names = Object.keys(DAY_FIGURES);
    const recorded = days.filter(({ hbi, signs }) => hbi !== undefined || signs).reverse();
    expect(
      lastDaysRecorded(wording.summary, 7).rows.map((row) => [
        row.day,
        ...names.map((name) => DAY_FIGURES[name].of(row)),
      ]),
    ).toEqual(
      recorded
        .slice(0, recorded[0]?.day === TODAY ? 8 : 7)
        .map((day) => [day.day, ...names.map((name) => day[name] ?? null)]),
    );
  };
  fc.assert(fc.property(diaries, fc.integer({ min: 1, max: 30 }), upTo(2), check), {
    seed: 20,
    numRuns: 300,
  });
});
