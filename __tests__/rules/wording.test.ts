import { WARNING_SIGNS } from '@/constants/scales';
import { timeHabits } from '@/device/region';
import { i18n } from '@/locales';
import { formatDay, formatTime } from '@/wording/dateFormats';
import { infoSections } from '@/wording/infoPages';

test('UK and US differ in words, date order, clock and first day of the week', () => {
  const sample = (locale) => {
    const t = i18n.getFixedT(locale);
    return [
      t('scales.bristol.7.detail'),
      t('scales.complication.aphthous_ulcers.name'),
      t('entry.mass.question'),
      formatDay('2026-03-04', 'medium', locale),
      formatTime('2026-03-04T15:10:00.000Z', timeHabits(locale)),
      timeHabits(locale).firstWeekday,
    ];
  };
  expect(sample('en-GB')).toEqual([
    'Diarrhoea with nothing solid',
    'Mouth ulcers',
    'Can you feel a lump in your tummy?',
    '4 Mar 2026',
    '15:10',
    1,
  ]);
  expect(sample('en-US')).toEqual([
    'Diarrhea with nothing solid',
    'Canker sores',
    'Can you feel a lump in your belly?',
    'Mar 4, 2026',
    '3:10 PM',
    0,
  ]);
});

test('no UK word shows in US English', () => {
  const keysOf = (tree, path = '') =>
    Object.entries(tree).flatMap(([key, value]) =>
      typeof value === 'string' ? [path + key] : keysOf(value, `${path}${key}.`),
    );
  const british =
    /diarrhoea|tummy|colour|\bgrey|\btick(ed)?\b|\bGP\b|A&E|cancelled|ise\b(?<!otherwise)/i;
  const inUs = (key) =>
    i18n.getResource('en-US', 'translation', key) ?? i18n.getResource('en-GB', 'translation', key);
  const keys = keysOf(i18n.getResourceBundle('en-GB', 'translation'));
  expect(keys.length).toBeGreaterThan(200);
  expect(keys.filter((key) => british.test(inUs(key)))).toEqual([]);
});

test.each(['en-GB', 'en-US'])('the help page has every warning sign as ticked, in %s', (locale) => {
  const t = i18n.getFixedT(locale);
  const [emergency, sameDay] = infoSections('help', t).map(({ lines }) =>
    lines.map(({ text }) => text).join('\n'),
  );
  const ticked = {
    blockage: [emergency, `${t('scales.sign.blockage.name')}, ${t('scales.sign.blockage.detail')}`],
    severePain: [emergency, `${t('scales.painLevel.severe')} ${t('today.row.pain')}`],
    blood: [sameDay, t('entry.bowel.blood')],
    fever: [sameDay, `${t('scales.sign.fever.name')} of ${t('scales.sign.fever.detail')}`],
    vomiting: [sameDay, t('scales.sign.vomiting.name')],
    tenderMass: [sameDay, t('scales.mass.3.phrase')],
    abscess: [sameDay, t('scales.complication.abscess.name')],
    newFistula: [sameDay, t('scales.complication.new_fistula.name')],
    uveitis: [sameDay, t('scales.complication.uveitis.name')],
  };
  for (const sign of WARNING_SIGNS) {
    const [list, words] = ticked[sign];
    expect(list.toLowerCase()).toContain(words.toLowerCase());
  }
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  expect([0, 1, 2].map((count) => i18n.t('hbi.pointCount', { count }))).toEqual([
    '0 points',
    '1 point',
    '2 points',
  ]);
});
