import { area } from './area';

export const calendar = area({
  noEntries: 'no entries',
  warning: 'Warning sign:',
  ahead: 'Show the entries in {{month}}, after today',
  legend: 'HBI of each day',
  symbol: {
    warning: 'A warning sign, such as blood or severe pain',
    marked: 'May be too low. Open the day to see why',
  },
  colours:
    'A green day with either mark is a low score, not remission. Today is only outlined, because its score can still go up.',
  add: 'Add',
  compare: 'Compare',
  pickFirst: 'Tap the first of two days to compare.',
  pickSecond: '{{day}} chosen. Tap a second day.',
  peakPain: 'Highest {{score}} of 10',
  liquidOf_one: '{{liquidStools}} of {{count}} movement',
  liquidOf_other: '{{liquidStools}} of {{count}} movements',
});
