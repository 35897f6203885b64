import { getTableColumns } from 'drizzle-orm';
import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { BRISTOL_TYPES, COMPLICATIONS, PAIN_REGIONS, PAIN_SCORES } from '@/constants/scales';
import { i18n } from '@/locales';
import { CSV_HEADER, csvKey, csvRows, firstRows } from '@/reports/csv/file';
import { scoreDays } from '@/utils/hbi';
import { diaryOf } from '../support/exampleDiaries';
import { sampleDiary } from '@/scripts/sampleDiary';
import { RECORD_TABLES } from '@/storage/schema';
import { ENTRY_KINDS } from '@/constants/kinds';
import { assessmentOf, recordsOf } from '@/utils/entries';
import { noRecords } from '@/utils/records';
import { bowel, mass, noMovement, note, pain, signs, weight, wellBeing } from '../support/entries';

const csvOf = (records) => CSV_HEADER + csvRows(scoreDays(records));

const HEADER =
  'type,date,time,bristol_type,urgent,blood,pain_score,pain_regions,well_being,abdominal_mass,complications,weight_kg,note,hbi_total,hbi_band';

const rowsOf = (csv: string) =>
  parse<any>(csv, { header: true, newline: '\r\n', skipEmptyLines: true }).data;
const listIn = (cell: string) => (cell ? cell.split(';') : []);

test('a day is written with a BOM, CRLF, local times and its HBI on every row', () => {
  const csv = csvOf({
    bowelMovements: [bowel('2026-06-30T23:30Z', 7, { blood: true })],
    painReadings: [pain('2026-07-01T14:05Z', 0), pain('2026-07-02T08:00Z', 5, ['RLQ', 'LLQ'])],
    dailyAssessments: [
      {
        ...assessmentOf('2026-07-01', []),
        wellBeing: 0,
        abdominalMass: 0,
        complications: ['uveitis', 'abscess'],
      },
    ],
    weightEntries: [weight('2026-07-01', 66.67807839)],
    notes: [note('2026-07-01T20:00Z', '=1+1, "so"\nthere')],
  });
  expect(csv.split('\r\n')).toEqual([
    `\uFEFF${HEADER}`,
    '"well_being","2026-07-01",,,,,,,0,,,,,3,"remission"',
    '"abdominal_mass","2026-07-01",,,,,,,,0,,,,3,"remission"',
    '"complications","2026-07-01",,,,,,,,,"uveitis;abscess",,,3,"remission"',
    '"weight","2026-07-01",,,,,,,,,,66.678,,3,"remission"',
    '"bowel_movement","2026-07-01","00:30",7,false,true,,,,,,,,3,"remission"',
    '"pain","2026-07-01","15:05",,,,0,,,,,,,3,"remission"',
    `"note","2026-07-01","21:00",,,,,,,,,,"'=1+1, ""so""\nthere",3,"remission"`,
    '"pain","2026-07-02","09:00",,,,5,"RLQ;LLQ",,,,,,,"incomplete"',
    '',
  ]);
});

test('a parser gets every entry and note back, and no cell is a formula', () => {
  const awkward = fc.constantFrom(...`"',;=+-@\t\r\n `, '\r\n', '💩', '👩‍⚕️');
  const unit = fc.oneof(awkward, fc.string({ unit: 'grapheme', minLength: 1, maxLength: 3 }));
  const day = fc.record({
    text: fc.string({ unit, minLength: 1 }),
    type: fc.constantFrom(...BRISTOL_TYPES),
    urgent: fc.boolean(),
    blood: fc.boolean(),
    score: fc.constantFrom(...PAIN_SCORES),
    regions: fc.subarray([...PAIN_REGIONS]),
    wellBeing: fc.nat(4),
    abdominalMass: fc.nat(3),
    complications: fc.subarray([...COMPLICATIONS]),
    kg: fc.integer({ min: 2000, max: 30000 }).map((hundredths) => hundredths / 100),
  });
  const property = fc.property(fc.array(day, { minLength: 1, maxLength: 9 }), (drawn) => {
    const days = drawn.map((values, at) => ({ ...values, date: `2026-01-0${at + 1}` }));
    const rows = rowsOf(
      csvOf({
        bowelMovements: days.map(({ date, type, urgent, blood }) =>
          bowel(`${date}T07:00Z`, type, { urgent, blood }),
        ),
        painReadings: days.map(({ date, score, regions }) =>
          pain(`${date}T08:00Z`, score, regions),
        ),
        dailyAssessments: days.map((values) => ({ ...assessmentOf(values.date, []), ...values })),
        weightEntries: days.map(({ date, kg }) => weight(date, kg)),
        notes: days.map(({ date, text }) => note(`${date}T09:00Z`, text)),
      }),
    );
    expect(rows).toHaveLength(days.length * 7);
    for (const written of days) {
      const of = (type) => rows.find((row) => row.date === written.date && row.type === type);
      expect(of('note').note).not.toMatch(/^[=+\-@\t\r]/);
      expect({
        date: of('note').date,
        text: of('note').note.replace(/^'/, ''),
        type: Number(of('bowel_movement').bristol_type),
        urgent: JSON.parse(of('bowel_movement').urgent),
        blood: JSON.parse(of('bowel_movement').blood),
        score: JSON.parse(of('pain').pain_score),
        regions: listIn(of('pain').pain_regions),
        wellBeing: JSON.parse(of('well_being').well_being),
        abdominalMass: JSON.parse(of('abdominal_mass').abdominal_mass),
        complications: listIn(of('complications').complications.replace(/^none$/, '')),
        kg: Number(of('weight').weight_kg),
      }).toEqual(written);
    }
  });
  fc.assert(property, { seed: 5, numRuns: 150 });
});

test('"none" is written out, and a day that was not answered has no row', () => {
  const rows = rowsOf(csvOf(diaryOf([{ complications: [] }, { wellBeing: 1 }], '2026-03-03')));
  expect(rows.map(({ type, complications }) => [type, complications])).toEqual([
    ['complications', 'none'],
    ['well_being', ''],
  ]);
});

test('a blocked bowel is a row for each sign, and the key says that its band is no remission', () => {
  const day = '2026-03-03';
  const entries = [
    ...[wellBeing(day, 2), mass(day, 0), pain(`${day}T09:00Z`, 6), noMovement(day)],
    signs(day, ['fever', 'vomiting', 'blockage']),
  ];
  expect(csvOf(recordsOf(entries)).split('\r\n').slice(1, -1)).toEqual([
    '"no_bowel_movement","2026-03-03",,,,,,,,,,,,4,"remission"',
    '"well_being","2026-03-03",,,,,,,2,,,,,4,"remission"',
    '"abdominal_mass","2026-03-03",,,,,,,,0,,,,4,"remission"',
    '"fever","2026-03-03",,,,,,,,,,,,4,"remission"',
    '"vomiting","2026-03-03",,,,,,,,,,,,4,"remission"',
    '"blockage","2026-03-03",,,,,,,,,,,,4,"remission"',
    '"pain","2026-03-03","09:00",,,,6,,,,,,,4,"remission"',
  ]);
  const key = csvKey('Europe/London', i18n.t);
  expect(key).toContain('"type","blockage","Swollen tummy. With no wind or stool passing.');
  expect(key).toContain('does not show remission on a day with a warning sign');
});

test('"no bowel movement" has no row once the day has a movement', () => {
  const entries = [noMovement('2026-03-03'), bowel('2026-03-03T22:00Z', 4)];
  expect(rowsOf(csvOf(recordsOf(entries))).map(({ type }) => type)).toEqual(['bowel_movement']);
});

describe('nothing is forgotten', () => {
  const diary = sampleDiary({ seed: 1, days: 20, lastDay: '2026-03-03' });
  Object.assign(diary.dailyAssessments[0], { signs: ['fever'], noMovement: true });
  const BOOKKEEPING = [
    ...['id', 'loggedOn', 'createdAt', 'updatedAt', 'recordedAt', 'source', 'externalId'],
    ...['wellBeingAt', 'abdominalMassAt', 'complicationsAt', 'signsAt', 'noMovementAt'],
    ...['utcOffset', 'pinned'],
  ];
  const fields = Object.entries(RECORD_TABLES).flatMap(([list, table]) =>
    Object.keys(getTableColumns(table))
      .filter((field) => !BOOKKEEPING.includes(field))
      .map((field) => [list, field]),
  );
  const altered = (value) => {
    if (typeof value === 'boolean') return value ? null : true;
    if (typeof value === 'number') return value + 1;
    return Array.isArray(value) ? [...value, 'other'] : `${value}`.replace(/^2026|$/, '2025');
  };

  test.each(fields)('%s.%s reaches its own row', (list, field) => {
    const [record] = diary[list];
    // The last two cells are the day's, and could change without the entry's own.
    const ownCells = (one) =>
      rowsOf(csvOf({ ...noRecords(), [list]: [one] })).map((row) =>
        Object.values(row).slice(0, -2),
      );
    expect(ownCells({ ...record, [field]: altered(record[field]) })).not.toEqual(ownCells(record));
  });

  test('each kind of entry has rows of its own type', () => {
    const quiet = { ...diary.dailyAssessments[0], date: '2026-01-01' };
    const types = new Set(
      rowsOf(csvOf({ ...diary, dailyAssessments: [quiet] })).map(({ type }) => type),
    );
    expect([...types].filter(Boolean)).toHaveLength(ENTRY_KINDS.length);
  });
});

test('the key explains every column, and every code in a year of data', () => {
  const key = rowsOf(csvKey('Europe/London', i18n.t));
  const meaning = (column, code = '') =>
    key.find((row) => row.column === column && row.code === code)?.meaning;
  const uncoded = ['date', 'time', 'weight_kg', 'note', 'hbi_total'];
  const rows = rowsOf(csvOf(sampleDiary({ seed: 1, days: 366, lastDay: '2026-03-03' })));
  for (const column of HEADER.split(',')) {
    const codes = uncoded.includes(column) ? [] : rows.flatMap((row) => listIn(row[column]));
    for (const code of new Set(['', ...codes])) expect(meaning(column, code)).toMatch(/^[A-Z]/);
  }
  expect(meaning('complications', 'none')).toContain('no complications');
  expect(meaning('complications')).toContain('not answered');
  expect(meaning('time')).toContain('Europe/London');
  expect(meaning('note')).toContain("an extra '");
  expect(meaning('hbi_total')).toContain('per day');
  expect(meaning('hbi_band', 'moderate')).toBe('Moderate 8–16');
});

test('the key has the same codes in US English, with US wording', () => {
  const [uk, us] = ['en-GB', 'en-US'].map((locale) =>
    rowsOf(csvKey('UTC', i18n.getFixedT(locale))),
  );
  expect(us.map(({ code }) => code)).toEqual(uk.map(({ code }) => code));
  expect(JSON.stringify(us)).toContain('Diarrhea');
});

test('a preview says whether the file has more rows', () => {
  const csv = csvOf({
    ...noRecords(),
    notes: [1, 2].map((h) => note(`2026-01-01T0${h}:00Z`, 'a\nb')),
  });
  expect(firstRows(csv, 1)).toEqual({ rows: [HEADER.split(','), expect.any(Array)], more: true });
  expect(firstRows(csv, 2).more).toBe(false);
});
