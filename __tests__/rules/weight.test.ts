import { i18n } from '@/locales';
import { plainDigits } from '@/utils/digits';
import { explainFailure } from '@/utils/refusal';
import { formatWeight, parseWeight, weightText } from '@/utils/weight';

function typed(amount, unit, pounds = '') {
  try {
    return parseWeight({ amount, pounds }, unit);
  } catch (error) {
    return explainFailure(error, i18n.t);
  }
}

test.each(['93,5', '93.5', '  93,5 ', '\uFEFF93.5\u00A0', '93.5 kg', '93,50KG'])(
  '%j is 93.5 kg',
  (text) => expect(typed(text, 'kg')).toBe(93.5),
);

test.each(['٧٠٫٥', '۷۰٫۵', '７０．５', '７０，５', '70。5', '७०.५', '৭০,৫', '\u200F٧٠،٥\u200E'])(
  '%s is 70.5 kg',
  (text) => expect(typed(text, 'kg')).toBe(70.5),
);

test('both stone fields take other scripts', () => {
  expect(typed('۱۰', 'st', '۷')).toBe(typed('10', 'st', '7'));
});

test('of all characters up to U+FFFF, just Unicode’s decimal digits are read as digits', () => {
  const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
  const digits = characters.filter((character) => /^\d$/.test(plainDigits(character)));
  expect(digits).toEqual(characters.filter((character) => /\p{Nd}/u.test(character)));
  expect(plainDigits(digits.join(''))).toBe('0123456789'.repeat(digits.length / 10));
});

test.each(['9,3,5', '٧٫٠٫٥', '٧٬٠', '7²', '70abc', '-70', '1e2', '7 0', '.', '70 lb'])(
  '%j is not a number',
  (text) => {
    expect(typed(text, 'kg')).toContain(`“${text}” is not a number`);
  },
);

test('an empty field asks for a weight', () => {
  expect(typed('  ', 'kg')).toBe('Enter your weight.');
});

test('stone takes two fields', () => {
  expect(typed('10', 'st', '7')).toBeCloseTo(66.68, 2);
  expect(typed('10', 'st')).toBe(140 * 0.45359237);
  expect(typed('10', 'st', '14')).toMatch(/under 14/);
  expect(typed('10.7', 'st')).toMatch(/whole stones/);
  expect(formatWeight(69.85, 'st')).toBe('11 st 0 lb');
});

test('every one-decimal weight in pounds or stone comes back unchanged', () => {
  const changed = [];
  for (let tenths = 441; tenths <= 6613; tenths++) {
    const lb = { amount: String(tenths / 10), pounds: '' };
    const st = { amount: String(Math.floor(tenths / 140)), pounds: String((tenths % 140) / 10) };
    for (const [unit, text] of Object.entries({ lb, st }) as any) {
      const shown = weightText(parseWeight(text, unit), unit);
      if (shown.amount !== text.amount || shown.pounds !== text.pounds) changed.push(text);
    }
  }
  expect(changed).toEqual([]);
});

test.each([
  ['20', 'lb', 'below 20 kg (44.1 lb)'],
  ['661.4', 'lb', 'above 300 kg (661.3 lb)'],
  ['3', 'st', 'below 20 kg (3 st 2.1 lb)'],
  ['19.9', 'kg', 'below 20 kg,'],
  ['300.1', 'kg', 'above 300 kg,'],
])('%s %s is refused as %s', (amount, unit, reason) => {
  expect(typed(amount, unit)).toContain(reason);
});

test('the limits themselves are accepted', () => {
  expect([typed('20', 'kg'), typed('300', 'kg')]).toEqual([20, 300]);
});
