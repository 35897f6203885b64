import { area } from './area';

export const hbi = area({
  short: 'HBI',
  name: 'Harvey-Bradshaw Index',
  forNow: '{{band}}, for now',
  soFar: 'HBI so far',
  pointCount_one: '{{count}} point',
  pointCount_other: '{{count}} points',
  spoken: '{{title}}: {{total}}, {{band}}',
  spokenIncomplete: 'HBI incomplete, {{points}}',
  band: {
    remission: 'Remission',
    mild: 'Mild',
    moderate: 'Moderate',
    severe: 'Severe',
    incomplete: 'Incomplete',
  },
  part: {
    wellBeing: 'Well-being',
    pain: 'Pain',
    liquidStools: 'Liquid stools',
    mass: 'Abdominal mass',
    complicationsCount: 'Complications',
  },
  notRecorded: 'not recorded',
  needs: {
    both: 'Needs well-being and a check for a lump',
    wellBeing: 'Needs well-being',
    mass: 'Needs a check for a lump',
  },
  mark: {
    noPain: 'pain not recorded',
    noMovements: 'no bowel movements recorded',
    pointsMoved: 'entries moved by a time zone change',
  },
  sign: {
    blood: 'blood',
    severePain: 'severe pain',
    tenderMass: 'tender lump',
    uveitis: 'uveitis',
    newFistula: 'new fistula',
    abscess: 'abscess',
  },
  disclaimer: 'The HBI is an indicator of disease activity, not a diagnosis.',
});
