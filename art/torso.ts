import { element, picture } from '@/art/svg';
import { PAIN_REGIONS, type PainRegion } from '@/constants/scales';
import { palettes, type Scheme } from '@/constants/tokens';

export const TORSO_SIZE = { width: 240, height: 260 } as const;

type Box = { x: number; y: number; width: number; height: number };

export const REGION_BOXES = Object.fromEntries(
  PAIN_REGIONS.map((region, i) => [
    region,
    { x: 39 + (i % 3) * 54, y: 56 + Math.floor(i / 3) * 54, width: 54, height: 54 },
  ]),
) as Record<PainRegion, Box>;

export function torsoPicture(options: {
  scheme: Scheme;
  chosen?: readonly PainRegion[];
  counts?: Partial<Record<PainRegion, number>>;
}): string {
  const { accent, well, outline } = palettes[options.scheme];
  const regions = PAIN_REGIONS.map((region) =>
    element('rect', {
      ...REGION_BOXES[region],
      'data-region': region,
      fill: options.chosen?.includes(region) || options.counts?.[region] ? accent : well,
      stroke: outline,
    }),
  );
  return picture(TORSO_SIZE.width, TORSO_SIZE.height, regions);
}
