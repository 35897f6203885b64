import { area } from './area';

export const scales = area(
  {
    bristolType: 'Type {{type}}',
    bristol: {
      1: { name: 'Hard pellets', detail: 'Small, dry and hard to pass' },
      2: { name: 'Lumpy log', detail: 'Firm lumps pressed together' },
      3: { name: 'Cracked log', detail: 'One piece, cracked on top' },
      4: { name: 'Smooth and soft', detail: 'One long piece, easy to pass' },
      5: { name: 'Soft pieces', detail: 'Separate, with clear edges' },
      6: { name: 'Mushy', detail: 'Ragged edges, like porridge' },
      7: { name: 'Watery', detail: 'Diarrhoea with nothing solid' },
    },
    bristolGroup: { hard: 'Hard', formed: 'Formed', loose: 'Loose' },
    painLevel: { none: 'No pain', mild: 'Mild', moderate: 'Moderate', severe: 'Severe' },
    pain: {
      0: 'Nothing hurts.',
      1: 'I notice it only if I think about it.',
      2: 'A niggle that is easy to ignore.',
      3: 'It nags, but my day goes on as usual.',
      4: 'It keeps pulling at my attention.',
      5: 'I have to slow down and take breaks.',
      6: 'I am dropping plans because of it.',
      7: 'I can’t work or sleep through it.',
      8: 'I can do little but lie still.',
      9: 'I can barely move or talk.',
      10: 'As bad as pain can be.',
    },
    region: {
      RUQ: { name: 'upper right', term: 'Right upper quadrant' },
      epigastric: { name: 'upper middle', term: 'Epigastric' },
      LUQ: { name: 'upper left', term: 'Left upper quadrant' },
      'right flank': { name: 'right side', term: 'Right flank' },
      umbilical: { name: 'around the navel', term: 'Umbilical' },
      'left flank': { name: 'left side', term: 'Left flank' },
      RLQ: { name: 'lower right', term: 'Right lower quadrant' },
      suprapubic: { name: 'lower middle', term: 'Suprapubic' },
      LLQ: { name: 'lower left', term: 'Left lower quadrant' },
    },
    yourRight: 'Your right',
    yourLeft: 'Your left',
    wellBeing: {
      0: { name: 'Very well', short: 'Very well', detail: 'Nothing is holding me back' },
      1: {
        name: 'Slightly below par',
        short: 'Below par',
        detail: 'A bit off, but I can carry on',
      },
      2: { name: 'Poor', short: 'Poor', detail: 'I have to cut back on things' },
      3: { name: 'Very poor', short: 'Very poor', detail: 'I can manage only the basics' },
      4: { name: 'Terrible', short: 'Terrible', detail: 'Too ill to get out of bed' },
    },
    mass: {
      0: { name: 'No', detail: 'I can’t feel a lump', term: 'None', phrase: 'no lump' },
      1: {
        name: 'Not sure',
        detail: 'There might be something there',
        term: 'Dubious',
        phrase: 'possible lump',
      },
      2: {
        name: 'Yes',
        detail: 'I can feel a lump, and it does not hurt',
        term: 'Definite',
        phrase: 'lump',
      },
      3: {
        name: 'Yes, tender',
        detail: 'I can feel a lump, and it hurts to touch',
        term: 'Definite and tender',
        phrase: 'tender lump',
      },
    },
    sign: {
      fever: { name: 'Fever', term: 'Fever', detail: '38 °C (100.4 °F) or more' },
      vomiting: { name: 'Vomiting', term: 'Vomiting', detail: 'Being sick, not just feeling sick' },
      blockage: {
        name: 'Swollen tummy',
        term: 'Distension with no flatus or stool',
        detail: 'With no wind or stool passing',
      },
    },
    complication: {
      arthralgia: {
        name: 'Joint pain',
        term: 'Arthralgia',
        detail: 'Aching or stiff joints, such as knees, ankles or wrists',
      },
      uveitis: {
        name: 'Inflamed eye',
        term: 'Uveitis',
        detail: 'A red, painful eye, often blurry or sensitive to light',
      },
      erythema_nodosum: {
        name: 'Tender skin bumps',
        term: 'Erythema nodosum',
        detail: 'Raised red or darker patches, usually on the shins',
      },
      aphthous_ulcers: {
        name: 'Mouth ulcers',
        term: 'Aphthous ulcers',
        detail: 'Small, painful sores inside the mouth',
      },
      pyoderma_gangrenosum: {
        name: 'Deep skin sores',
        term: 'Pyoderma gangrenosum',
        detail: 'Painful open sores that spread, often on the legs',
      },
      anal_fissure: {
        name: 'Tear at the anus',
        term: 'Anal fissure',
        detail: 'A small split that stings or bleeds when you go',
      },
      new_fistula: {
        name: 'New fistula',
        term: 'New fistula',
        detail: 'A new opening that leaks, often near the anus. One you already had does not count',
      },
      abscess: {
        name: 'Abscess',
        term: 'Abscess',
        detail: 'A hot, painful swelling filled with pus, often near the anus',
      },
    },
  },
  {
    bristol: {
      6: { detail: 'Ragged edges, like oatmeal' },
      7: { detail: 'Diarrhea with nothing solid' },
    },
    pain: { 2: 'A twinge that is easy to ignore.' },
    region: { umbilical: { name: 'around the belly button' } },
    sign: {
      fever: { detail: '100.4 °F (38 °C) or more' },
      vomiting: { detail: 'Throwing up, not just nausea' },
      blockage: {
        name: 'Swollen belly',
        term: 'Distention with no flatus or stool',
        detail: 'With no gas or stool passing',
      },
    },
    complication: { aphthous_ulcers: { name: 'Canker sores' } },
  },
);
