import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import { parse, SvgXml, type XmlAST } from 'react-native-svg';

import { bristolPicture } from '@/art/bristol';
import { painFace } from '@/art/faces';
import { REGION_BOXES, TORSO_SIZE, torsoPicture } from '@/art/torso';
import { wellBeingPicture } from '@/art/weather';
import { cloudTones, heatRamps, painTints, torsoTones } from '@/constants/artColours';
import {
  BRISTOL_TYPES,
  PAIN_REGIONS,
  PAIN_SCORES,
  WELL_BEING_LEVELS,
  type PainRegion,
} from '@/constants/scales';
import { palettes } from '@/constants/tokens';

type Shape = { tag: string; props: Record<string, string>; text: string };

/** Every element of a picture, as the phone's parser reads it. */
function shapesOf(svg: string): Shape[] {
  const shapes: Shape[] = [];
  const visit = (node: XmlAST) => {
    const text = node.children.filter((child) => typeof child === 'string').join('');
    shapes.push({ tag: node.tag, props: node.props as Shape['props'], text });
    for (const child of node.children) if (typeof child !== 'string') visit(child);
    return node;
  };
  parse(svg, visit);
  return shapes;
}

const regionOf = (svg: string, region: PainRegion) =>
  shapesOf(svg).find(({ props }) => props.dataRegion === region)!.props;

function luminance(hex: string): number {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...colours: [string, string]): number {
  const levels = colours.map((colour) => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const PORTABLE_TAGS = 'svg g path circle ellipse rect line text'.split(' ');
const PORTABLE_PROPS = [
  'xmlns viewBox transform d x y width height rx dataRegion',
  'fill opacity stroke strokeWidth strokeLinecap strokeLinejoin fontFamily fontSize textAnchor',
].flatMap((names) => names.split(' '));

describe.each(['light', 'dark'] as const)('in the %s scheme', (scheme) => {
  const small = [
    ...BRISTOL_TYPES.map((type) => bristolPicture(type, scheme)),
    ...[null, ...PAIN_SCORES].map((score) => painFace(score, scheme)),
    ...WELL_BEING_LEVELS.map((level) => wellBeingPicture(level, scheme)),
  ];
  const heatMap = torsoPicture({ scheme, counts: { RLQ: 120, umbilical: 60, LUQ: 1, LLQ: 0 } });
  const torsos = [
    torsoPicture({ scheme }),
    ...PAIN_REGIONS.map((region) => torsoPicture({ scheme, chosen: [region] })),
    heatMap,
  ];
  const all = [...small, ...torsos];

  it('tells every picture from the others by shape, not colour alone', () => {
    const outlines = all.map((svg) => svg.replace(/#[0-9A-F]{6}/g, ''));
    expect(new Set(outlines).size).toBe(all.length);
  });

  it('uses only what phones, browsers and the PDF draw alike', () => {
    for (const svg of all) {
      const shapes = shapesOf(svg);
      expect(shapes[0].props).not.toHaveProperty('width');
      expect(PORTABLE_TAGS).toEqual(expect.arrayContaining(shapes.map(({ tag }) => tag)));
      expect(PORTABLE_PROPS).toEqual(
        expect.arrayContaining(shapes.flatMap(({ props }) => Object.keys(props))),
      );
      expect(svg).not.toMatch(/NaN|undefined|Infinity/);
    }
  });

  it('renders through SvgXml without complaint', () => {
    const complaint = jest.fn();
    const spies = (['error', 'warn'] as const).map((level) =>
      jest.spyOn(console, level).mockImplementation(complaint),
    );
    for (const xml of all)
      expect(render(createElement(SvgXml, { xml, onError: complaint })).toJSON()).not.toBeNull();
    spies.forEach((spy) => spy.mockRestore());
    expect(complaint).not.toHaveBeenCalled();
  });

  it('keeps the small pictures square, and to a few elements', () => {
    for (const svg of small) {
      const shapes = shapesOf(svg);
      expect(shapes[0].props.viewBox).toBe('0 0 100 100');
      expect(shapes.length).toBeLessThanOrEqual(8);
      expect(svg.length).toBeLessThan(2500);
    }
  });

  it('darkens the clouds as the weather worsens, and keeps the storm in view', () => {
    const { fair, dull, wet, stormy } = cloudTones[scheme];
    const levels = [fair, dull, wet, stormy].map(({ base }) => base);
    levels.slice(1).forEach((next, i) => {
      expect(luminance(next)).toBeLessThan(luminance(levels[i]));
      expect(contrast(next, levels[i])).toBeGreaterThan(1.25);
    });
    expect(contrast(stormy.base, palettes[scheme].well)).toBeGreaterThanOrEqual(3);
  });

  it('fills the chosen regions, and only those, with the accent', () => {
    const svg = torsoPicture({ scheme, chosen: ['RLQ', 'epigastric'] });
    const filled = PAIN_REGIONS.filter(
      (region) => regionOf(svg, region).fill === palettes[scheme].accent,
    );
    expect(filled).toEqual(['epigastric', 'RLQ']);
  });

  it('shades a heat map by share of the highest count', () => {
    const ramp = heatRamps[scheme];
    const fills = (['RLQ', 'umbilical', 'LUQ', 'LLQ'] as const).map(
      (region) => regionOf(heatMap, region).fill,
    );
    expect(fills).toEqual([ramp[4], ramp[2], ramp[0], torsoTones[scheme].region]);
    expect(torsoPicture({ scheme, counts: { RLQ: 0 } })).toBe(torsoPicture({ scheme }));
  });

  it('keeps the heat steps in order and apart in greyscale', () => {
    const empty = torsoTones[scheme].region;
    const steps = [empty, ...heatRamps[scheme]].map((colour) => contrast(colour, empty));
    steps.slice(1).forEach((next, i) => expect(next / steps[i]).toBeGreaterThan(1.25));
  });

  it('writes each count at AA contrast', () => {
    const shapes = shapesOf(heatMap);
    const counts = shapes.filter(({ tag }) => tag === 'text');
    expect(counts.map(({ text }) => text)).toEqual(['1', '60', '120']);
    for (const count of counts) {
      const plate = shapes[shapes.indexOf(count) - 1];
      expect(contrast(count.props.fill, plate.props.fill)).toBeGreaterThanOrEqual(4.5);
    }
  });
});

it('darkens the pain faces at every step, with features at AA contrast', () => {
  const tints = PAIN_SCORES.map((score) => painTints[score]);
  tints
    .slice(1)
    .forEach(({ skin }, i) => expect(luminance(skin)).toBeLessThan(luminance(tints[i].skin)));
  for (const { skin, ink } of tints) expect(contrast(skin, ink)).toBeGreaterThanOrEqual(4.5);
});

describe('the torso', () => {
  const middle = TORSO_SIZE.width / 2;

  /** The mean of a drawn region's points, which are measured from the body's middle line. */
  function centreOf(region: PainRegion) {
    const { d } = regionOf(torsoPicture({ scheme: 'light' }), region);
    const numbers = d.match(/-?[\d.]+/g)!.map(Number);
    const mean = (axis: number) =>
      numbers.filter((_, i) => i % 2 === axis).reduce((sum, n) => sum + n) / (numbers.length / 2);
    return { x: middle + mean(0), y: mean(1) };
  }

  it.each(['RUQ', 'right flank', 'RLQ'] as const)("has %s on the viewer's left", (region) => {
    expect(centreOf(region).x).toBeLessThan(middle);
    expect(REGION_BOXES[region].x + REGION_BOXES[region].width).toBeLessThan(middle);
  });

  it.each(PAIN_REGIONS)('has a thumb-sized box over %s', (region) => {
    const { x, y, width, height } = REGION_BOXES[region];
    const centre = centreOf(region);
    expect((Math.min(width, height) * 254) / TORSO_SIZE.width).toBeGreaterThanOrEqual(46);
    expect(Math.abs(centre.x - (x + width / 2))).toBeLessThan(width / 4);
    expect(Math.abs(centre.y - (y + height / 2))).toBeLessThan(height / 4);
  });

  it('has no boxes that overlap', () => {
    const boxes = Object.values(REGION_BOXES);
    for (const a of boxes) {
      const overlapping = boxes.filter(
        (b) =>
          a.x < b.x + b.width &&
          b.x < a.x + a.width &&
          a.y < b.y + b.height &&
          b.y < a.y + a.height,
      );
      expect(overlapping).toEqual([a]);
    }
  });
});
