import {
  BODY,
  BONES,
  NAVEL,
  NAVEL_FOLD,
  OUTLINE,
  REGION_SHAPES,
  RIBS,
  SHADOW,
} from '@/art/anatomy';
import { disc, step } from '@/art/shapes';
import { element, fill, picture, stroke } from '@/art/svg';
import { heatRamps, torsoTones } from '@/constants/artColours';
import { PAIN_REGIONS, type PainRegion } from '@/constants/scales';
import { fonts, palettes, type Scheme } from '@/constants/tokens';

export const TORSO_SIZE = { width: 240, height: 264 } as const;

type Box = { x: number; y: number; width: number; height: number };

const COLUMNS = [34, 92, 148, 206];
const ROWS = [46, 108, 162, 218];

function boxAt(index: number): Box {
  const [row, column] = [Math.floor(index / 3), index % 3];
  const [x, y] = [COLUMNS[column], ROWS[row]];
  return { x, y, width: COLUMNS[column + 1] - x, height: ROWS[row + 1] - y };
}

/** Touch targets for the drawn regions, in the picture's units. */
export const REGION_BOXES = Object.fromEntries(
  PAIN_REGIONS.map((region, index) => [region, boxAt(index)]),
) as Record<PainRegion, Box>;

const MARK_RADIUS = 12;

function tick(region: PainRegion, scheme: Scheme): string {
  const [x, y] = REGION_SHAPES[region].mark;
  const { accent, onAccent } = palettes[scheme];
  return (
    fill(disc(x, y, MARK_RADIUS), onAccent) +
    stroke(`${step('M', x - 5, y)}l3.5 4 6.5-8`, accent, 2.8)
  );
}

/** On a plate of its own, so that it reads the same over any shade and over the ribs. */
function tally(region: PainRegion, count: number, scheme: Scheme): string {
  const [x, y] = REGION_SHAPES[region].mark;
  const { surface, text } = palettes[scheme];
  const digits = String(count);
  const width = Math.max(2 * MARK_RADIUS, 9 * digits.length + 6);
  const plate = { x: x - width / 2, y: y - MARK_RADIUS, width, height: 2 * MARK_RADIUS };
  const font = {
    'font-family': `${fonts.strong}, Helvetica, Arial, sans-serif`,
    'font-size': 14,
    'text-anchor': 'middle',
  };
  return (
    element('rect', { ...plate, rx: MARK_RADIUS, fill: surface }) +
    element('text', { x, y: y + 5, fill: text, ...font }, digits)
  );
}

type TorsoOptions = {
  scheme: Scheme;
  /** Filled with the accent and ticked. */
  chosen?: readonly PainRegion[];
  /** Makes a heat map, each region shaded by its share of the highest count. */
  counts?: Partial<Record<PainRegion, number>>;
};

/** The figure faces the viewer, so the patient's right is on the left. */
export function torsoPicture({ scheme, chosen = [], counts = {} }: TorsoOptions): string {
  const tones = torsoTones[scheme];
  const { accent, onAccent } = palettes[scheme];
  const ramp = heatRamps[scheme];
  const highest = Math.max(...PAIN_REGIONS.map((region) => counts[region] ?? 0));

  const lookOf = (region: PainRegion) => {
    if (chosen.includes(region))
      return { colour: accent, mark: tick(region, scheme), strong: true };
    const count = counts[region] ?? 0;
    if (count <= 0) return { colour: tones.region, mark: '', strong: false };
    const shade = Math.ceil((count * ramp.length) / highest) - 1;
    return { colour: ramp[shade], mark: tally(region, count, scheme), strong: shade >= 3 };
  };
  // In a heat map the bones recede, or they would pass for shading.
  const boneStrength = highest > 0 ? 0.16 : 0.26;
  const navelInk = lookOf('umbilical').strong ? onAccent : tones.ink;

  const layers = [
    fill(BODY, tones.body),
    ...PAIN_REGIONS.map((region) =>
      element('path', {
        'data-region': region,
        d: REGION_SHAPES[region].d,
        fill: lookOf(region).colour,
        stroke: tones.border,
        'stroke-width': 1.3,
      }),
    ),
    stroke(RIBS, tones.bone, 6.5, boneStrength),
    fill(BONES, tones.bone, boneStrength),
    fill(SHADOW, tones.shadow, 0.1),
    fill(NAVEL, navelInk, 0.35),
    stroke(NAVEL_FOLD, navelInk, 1.7),
    stroke(OUTLINE, tones.ink, 2.6),
    ...PAIN_REGIONS.map((region) => lookOf(region).mark),
  ];
  const { width, height } = TORSO_SIZE;
  return picture(width, height, [
    element('g', { transform: `translate(${width / 2})` }, layers.join('')),
  ]);
}
