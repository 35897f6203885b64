import { crescent, disc, droplet, step } from '@/art/shapes';
import { fill, picture, solid, stroke } from '@/art/svg';
import { cloudTones, skyTones, type CloudTones, type Tones } from '@/constants/artColours';
import type { WellBeingLevel } from '@/constants/scales';
import type { Scheme } from '@/constants/tokens';

const EDGE = 2.2;
const SHADOW = 0.22;

/** Rays at the given eighths of a turn, clockwise from the top. */
function rays(x: number, y: number, from: number, to: number, eighths: readonly number[]): string {
  return eighths
    .map((eighth) => {
      const [across, up] = [Math.sin((eighth * Math.PI) / 4), Math.cos((eighth * Math.PI) / 4)];
      return step('M', x + from * across, y - from * up, x + to * across, y - to * up);
    })
    .join('');
}

function sun(x: number, y: number, r: number, eighths: readonly number[]): string[] {
  const { base, light, ink } = skyTones.sun;
  return [
    stroke(rays(x, y, 1.32 * r, 1.6 * r, eighths), skyTones.rays, 6),
    solid(disc(x, y, r), base, ink, EDGE),
    fill(crescent(x, y, r), ink, SHADOW),
    stroke(
      step('M', x - 0.66 * r, y - 0.15 * r) + step('q', 0.1 * r, -0.42 * r, 0.52 * r, -0.52 * r),
      light,
      3.2,
    ),
  ];
}

/** A cloud placed by the left end of its flat underside. */
function cloud(x: number, y: number, size: number, { base, light, ink }: Tones): string[] {
  const by = (command: string, ...lengths: number[]) =>
    step(command, ...lengths.map((n) => n * size));
  const puff = (r: number, dx: number, dy: number) =>
    step('a', r * size, r * size, 0, 0, 1, dx * size, dy * size);
  const start = step('M', x, y);
  return [
    solid(
      `${start}${puff(17, -1, -34)}${puff(22, 41, -8)}${puff(13, 18, 12)}${puff(15.1, 1, 30)}z`,
      base,
      ink,
      EDGE,
    ),
    fill(
      `${start}${puff(17, -17, -15)}${by('c', 8, 9, 22, 8, 30, 3)}${by('c', 9, 6, 22, 5, 28, -1)}${by('c', 10, 5, 25, 5, 32, -4)}${puff(15.1, -14, 17)}z`,
      ink,
      SHADOW,
    ),
    stroke(start + by('m', 6, -36) + by('q', 3, -11, 14, -12), light, 3.2),
  ];
}

function rain(spots: readonly (readonly [x: number, y: number])[]): string {
  const { base, ink } = skyTones.rain;
  return solid(spots.map(([x, y]) => droplet(x, y, 5.5)).join(''), base, ink, EDGE - 0.4);
}

function bolt(): string {
  const { base, ink } = skyTones.sun;
  return solid('M47 42h18L56 61h13L41 97l6-25H35z', base, ink, EDGE);
}

const SKIES: Record<WellBeingLevel, (clouds: CloudTones) => string[]> = {
  0: () => sun(50, 50, 28, [0, 1, 2, 3, 4, 5, 6, 7]),
  1: (clouds) => [...sun(42, 44, 23, [0, 1, 5, 6, 7]), ...cloud(42, 87, 0.76, clouds.fair)],
  2: (clouds) => cloud(20.5, 77, 1.05, clouds.dull),
  3: (clouds) => [
    ...cloud(22, 61, 1, clouds.wet),
    rain([
      [28, 82],
      [50, 89],
      [72, 82],
    ]),
  ],
  4: (clouds) => [
    ...cloud(22, 61, 1, clouds.stormy),
    rain([
      [21, 82],
      [79, 82],
    ]),
    bolt(),
  ],
};

/** Weather from sun to storm, so that nobody takes a well-being picture for a pain face. */
export function wellBeingPicture(level: WellBeingLevel, scheme: Scheme): string {
  return picture(100, 100, SKIES[level](cloudTones[scheme]));
}
