import { area } from './area';

export const calendar = area({
  day: {
    scored: '{{date}}, {{title}} {{total}}, {{band}}',
    incomplete: '{{date}}, HBI incomplete',
    blank: '{{date}}, no entries',
  },
  legend: 'HBI of each day',
  marked: '* Pain or bowel movements not recorded, so the score may be too low.',
  blank: 'Days with no entries are blank.',
  add: 'Add',
  compare: 'Compare',
  pickFirst: 'Tap the first of two days to compare.',
  pickSecond: '{{day}} chosen. Tap a second day.',
  peakPain: 'Highest {{score}} of 10',
  liquidOf_one: '{{liquidStools}} of {{count}} movement',
  liquidOf_other: '{{liquidStools}} of {{count}} movements',
});
