import { element } from '@/art/svg';

/** Markup that is already safe. Any plain string is text, and is escaped on its way in. */
export interface Html {
  markup: string;
}
export type Content = Html | string | number | null | undefined | false | Content[];

function render(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (Array.isArray(content)) return content.map(render).join('');
  if (typeof content === 'object') return content.markup;
  return String(content).replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** An element, named as in CSS: `td.figure.muted`. */
export function tag(selector: string, ...content: Content[]): Html {
  const [name, ...classes] = selector.split('.');
  // HTML has no self-closing cells, so an empty one holds a space.
  const inside = render(content) || ' ';
  return { markup: element(name, { class: classes.join(' ') || undefined }, inside) };
}

/** One of the app's own drawings. The words around it say what it shows. */
export function drawing(svg: string | undefined, kind = 'chart'): Content {
  return svg && { markup: element('div', { class: kind, 'aria-hidden': 'true' }, svg) };
}

/** A table whose first column names its rows, and whose others are figures. */
export function figureTable(header: string[], rows: Content[][]): Html {
  const row = (name: string, cells: Content[]): Html =>
    tag('tr', ...cells.map((cell, at) => tag(at === 0 ? name : `${name}.figure`, cell)));
  return tag(
    'table',
    tag('thead', row('th', header)),
    tag('tbody', ...rows.map((cells) => row('td', cells))),
  );
}
