export const BRISTOL_TYPES = [1, 2, 3, 4, 5, 6, 7] as const;
export type BristolType = (typeof BRISTOL_TYPES)[number];

export const BRISTOL_GROUPS = {
  hard: [1, 2],
  formed: [3, 4, 5],
  loose: [6, 7],
} as const satisfies Record<string, readonly BristolType[]>;
export type BristolGroup = keyof typeof BRISTOL_GROUPS;

export const PAIN_SCORES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;
export type PainScore = (typeof PAIN_SCORES)[number];

/** The HBI's pain item: a level's index is its points, and `from` is its lowest 0-10 score. */
export const PAIN_LEVELS = [
  { name: 'none', from: 0 },
  { name: 'mild', from: 1 },
  { name: 'moderate', from: 4 },
  { name: 'severe', from: 7 },
] as const;
export type PainLevel = (typeof PAIN_LEVELS)[number]['name'];

/** In reading order for someone facing the patient, so each row starts on the patient's right. */
export const PAIN_REGIONS = [
  'RUQ',
  'epigastric',
  'LUQ',
  'right flank',
  'umbilical',
  'left flank',
  'RLQ',
  'suprapubic',
  'LLQ',
] as const;
export type PainRegion = (typeof PAIN_REGIONS)[number];

export const WELL_BEING_LEVELS = [0, 1, 2, 3, 4] as const;
export type WellBeingLevel = (typeof WELL_BEING_LEVELS)[number];

export const MASS_LEVELS = [0, 1, 2, 3] as const;
export type MassLevel = (typeof MASS_LEVELS)[number];

export const COMPLICATIONS = [
  'arthralgia',
  'uveitis',
  'erythema_nodosum',
  'aphthous_ulcers',
  'pyoderma_gangrenosum',
  'anal_fissure',
  'new_fistula',
  'abscess',
] as const;
export type Complication = (typeof COMPLICATIONS)[number];

/** `from` is the band's lowest total. */
export const HBI_BANDS = [
  { name: 'remission', from: 0 },
  { name: 'mild', from: 5 },
  { name: 'moderate', from: 8 },
  { name: 'severe', from: 17 },
] as const;
export type ScoredBand = (typeof HBI_BANDS)[number]['name'];
export type HbiBand = ScoredBand | 'incomplete';

/** Why a day's score may be too low. */
export type HbiDoubt =
  | 'dayNotOver'
  | 'noWellBeing'
  | 'noPain'
  | 'noMovements'
  | 'noMass'
  | 'noComplications'
  | 'pointsMoved';

/** What a day's score is called. `low` is a total under 5 that must not pass for remission. */
export type Standing = HbiBand | 'low';

/** Ticked for a day, and never scored. `blockage` is a swollen tummy with nothing passing. */
export const SIGNS = ['fever', 'vomiting', 'blockage'] as const;
export type Sign = (typeof SIGNS)[number];

/** What is named beside the score, because a low HBI can hide it. The most urgent comes first. */
export const WARNING_SIGNS = [
  'blockage',
  'severePain',
  'blood',
  'fever',
  'vomiting',
  'tenderMass',
  'abscess',
  'newFistula',
  'uveitis',
] as const;
export type WarningSign = (typeof WARNING_SIGNS)[number];

/** The subjects of a summary: a card each in Insights, and a section each in a report. */
export const TOPICS = [
  'hbi',
  'bowel',
  'pain',
  'wellBeing',
  'complications',
  'weight',
  'notes',
] as const;
export type Topic = (typeof TOPICS)[number];

/** What a report can hold. Pinned notes can be sent without the others. */
export const SECTIONS = [...TOPICS, 'pinnedNotes'] as const;
export type Section = (typeof SECTIONS)[number];
