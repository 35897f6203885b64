import { disc } from '@/art/shapes';
import { element, fill, picture, solid, stroke } from '@/art/svg';
import { markColours } from '@/constants/artColours';

export type MarkUse = 'icon' | 'adaptive' | 'splash' | 'notification' | 'favicon';

// A closed diary with a sprig on its cover: nothing on a home screen hints at illness.
const EDGE = 1.7;
const COVER = 'M33 19h37q4 0 4 4v45q0 3-3 3H32q-6 0-6 5V26q0-7 7-7z';
const SPINE = 'M33 19h2v52h-3q-6 0-6 5V26q0-7 7-7z';
const PAGES = 'M31 70h41q-2.5 5.5 1 11H31a5 5.5 0 0 1 0-11z';
const RIBBON = 'M39 75.5h9V87l-4.5-3.5L39 87z';
const LEAVES =
  'M54 46C53 36 58 30 67 29 68 38 63 45 54 46zM52.5 54C45 54 41 50 41 42.5 48 42.5 52 47 52.5 54z';
const LEAF_SHADOWS = 'M54 46L67 29C68 38 63 45 54 46zM52.5 54C45 54 41 50 41 42.5z';
const STEM = 'M53 62Q51.5 52 54 46l6-8M52.5 54l-5-5';

function diary(): string {
  const { cover, spine, pages, leaf, ribbon, ink } = markColours;
  return [
    solid(PAGES, pages, ink, EDGE),
    stroke('M33 75.5h33', ink, 1.2, 0.4),
    solid(RIBBON, ribbon, ink, EDGE),
    fill(COVER, cover),
    fill(SPINE, spine),
    stroke(COVER, ink, EDGE),
    solid(LEAVES, leaf, ink, EDGE),
    fill(LEAF_SHADOWS, ink, 0.2),
    stroke(STEM, ink, EDGE),
  ].join('');
}

/** Android draws a notification icon from its alpha alone. */
const stencil = () =>
  stroke('M33 19h37q4 0 4 4v58H33q-7 0-7-6V26q0-7 7-7zM26 75q0-6 7-6h41', markColours.cover, 5.5) +
  element(
    'g',
    { transform: 'translate(-4 -1)' },
    fill(LEAVES, markColours.cover) + stroke(STEM, markColours.cover, 3),
  );

const scaled = (scale: number, content: string) =>
  element('g', { transform: `translate(50 50) scale(${scale}) translate(-50 -51.5)` }, content);

const LAYERS: Record<MarkUse, () => string[]> = {
  icon: () => [fill('M0 0h100v100H0z', markColours.ground), scaled(1, diary())],
  // Launchers may crop to a circle 61% as wide as the picture.
  adaptive: () => [scaled(0.66, diary())],
  splash: () => [fill(disc(50, 50, 49), markColours.ground), scaled(0.92, diary())],
  notification: () => [scaled(1.3, stencil())],
  favicon: () => [
    element('rect', { width: 100, height: 100, rx: 22, fill: markColours.ground }),
    scaled(1.2, diary()),
  ],
};

export const appMark = (use: MarkUse): string => picture(100, 100, LAYERS[use]());
