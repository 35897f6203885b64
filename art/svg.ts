type Attributes = Record<string, string | number | undefined>;

export function element(name: string, attributes: Attributes, content = ''): string {
  let open = `<${name}`;
  for (const [key, value] of Object.entries(attributes)) {
    if (value !== undefined) open += ` ${key}="${value}"`;
  }
  return content ? `${open}>${content}</${name}>` : `${open}/>`;
}

export const fill = (d: string, colour: string, opacity?: number) =>
  d && element('path', { d, fill: colour, opacity });

export const stroke = (d: string, colour: string, width: number, opacity?: number) =>
  d && element('path', { d, stroke: colour, 'stroke-width': width, opacity });

export const solid = (d: string, colour: string, edge: string, width: number) =>
  d && element('path', { d, fill: colour, stroke: edge, 'stroke-width': width });

/** Layers are painted in order, and inherit round line ends and no fill. */
export function picture(width: number, height: number, layers: readonly string[]): string {
  const pen = { fill: 'none', 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };
  return element(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${width} ${height}`, ...pen },
    layers.join(''),
  );
}
