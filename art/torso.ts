import { BODY, BONES, CONTOURS, NAVEL, OUTLINE, REGION_SHAPES, RIBS } from '@/art/anatomy';
import { disc, step } from '@/art/shapes';
import { element, fill, picture, stroke } from '@/art/svg';
import { heatRamps, torsoTones } from '@/constants/artColours';
import { PAIN_REGIONS, type PainRegion } from '@/constants/scales';
import { palettes, type Scheme } from '@/constants/tokens';

export const TORSO_SIZE = { width: 240, height: 264 } as const;

type Box = { x: number; y: number; width: number; height: number };

const COLUMNS = [34, 92, 148, 206];
const ROWS = [46, 108, 162, 218];
const box = (row: number, column: number): Box => ({
  x: COLUMNS[column],
  y: ROWS[row],
  width: COLUMNS[column + 1] - COLUMNS[column],
  height: ROWS[row + 1] - ROWS[row],
});

export const REGION_BOXES = Object.fromEntries(
  PAIN_REGIONS.map((region, i) => [region, box(Math.floor(i / 3), i % 3)]),
) as Record<PainRegion, Box>;

type TorsoOptions = {
  scheme: Scheme;
  chosen?: readonly PainRegion[];
  counts?: Partial<Record<PainRegion, number>>;
};

export function torsoPicture({ scheme, chosen = [], counts = {} }: TorsoOptions): string {
  const tones = torsoTones[scheme];
  const { accent, onAccent, surface, text } = palettes[scheme];
  const ramp = heatRamps[scheme];
  const countOf = (region: PainRegion) => counts[region] ?? 0;
  const highest = Math.max(...PAIN_REGIONS.map(countOf));
  const colourOf = (region: PainRegion) => {
    if (chosen.includes(region)) return accent;
    return countOf(region) > 0
      ? ramp[Math.ceil((countOf(region) / highest) * ramp.length) - 1]
      : tones.region;
  };
  const regions = PAIN_REGIONS.map((region) =>
    element('path', {
      'data-region': region,
      d: REGION_SHAPES[region].d,
      fill: colourOf(region),
      stroke: tones.border,
      'stroke-width': 1.2,
    }),
  );
  const marks = PAIN_REGIONS.map((region) => {
    const [x, y] = REGION_SHAPES[region].mark;
    if (chosen.includes(region))
      return (
        fill(disc(x, y, 11), onAccent) + stroke(step('M', x - 5, y) + 'l3.5 4 6.5-8', accent, 2.6)
      );
    if (!countOf(region)) return '';
    return (
      fill(disc(x, y, 12), surface) +
      element(
        'text',
        {
          x,
          y: y + 5,
          fill: text,
          'font-size': 14,
          'text-anchor': 'middle',
          'font-family': 'Inter_600SemiBold, Helvetica, Arial, sans-serif',
        },
        String(countOf(region)),
      )
    );
  });
  const layers = [
    fill(BODY, tones.body),
    ...regions,
    stroke(RIBS, tones.bone, 7, 0.16),
    fill(BONES, tones.bone, 0.16),
    stroke(CONTOURS + NAVEL, tones.ink, 1.6),
    stroke(OUTLINE, tones.ink, 2.4),
    ...marks,
  ];
  return picture(TORSO_SIZE.width, TORSO_SIZE.height, [
    element('g', { transform: 'translate(120)' }, layers.join('')),
  ]);
}
