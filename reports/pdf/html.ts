import { element } from '@/art/svg';

/** Markup that is already safe. Any plain string is text, and is escaped on its way in. */
export interface Html {
  markup: string;
}
export type Content = Html | string | number | null | undefined | false | Content[];

function render(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (typeof content === 'number') return String(content);
  if (Array.isArray(content)) return content.map(render).join('');
  if (typeof content === 'object') return content.markup;
  return content.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** An element, named as in CSS: `td.figure.muted`. */
export function tag(selector: string, ...content: Content[]): Html {
  return tagWith('', selector, content);
}

/** The attributes are markup, so they never hold the user's text. */
export function tagWith(attributes: string, selector: string, content: Content): Html {
  const [name, ...classes] = selector.split('.');
  const named = classes.length > 0 ? ` class="${classes.join(' ')}"` : '';
  return {
    markup: `<${name}${named}${attributes && ` ${attributes}`}>${render(content)}</${name}>`,
  };
}

/** What the user typed, with its own line breaks and writing direction. */
export function typed(selector: string, text: string): Html {
  return tagWith('dir="auto"', `${selector}.typed`, text);
}

/** One of the app's own drawings. The words around it say what it shows. */
export function drawing(svg: string, kind = 'chart'): Html {
  return { markup: element('div', { class: kind, 'aria-hidden': 'true' }, svg) };
}
