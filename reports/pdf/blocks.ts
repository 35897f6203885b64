import type { DrawChart } from '@/charts/drawing';
import { PAGE_WIDTH } from '@/constants/paper';
import type { SummaryWording } from '@/wording/describeSummary';
import { drawing, tag, tagWith, type Content, type Html } from './html';
import { heightOf, TEXT, type TextStyle } from './lines';

/** A piece of a report that is never split between pages. */
export interface Block {
  html: Content;
  /** The most that it can need in CSS pixels, the gap above it included. */
  height: number;
  /** A heading is not left alone at the foot of a page. */
  keepWithNext?: boolean;
  /** Rows of one table share this, and it is opened again on each page. */
  table?: Table;
}

export interface Table {
  selector: string;
  head: Html | null;
  headHeight: number;
}

/** The stylesheet uses these too. */
export const GAP = 6;
export const HEADING_HEIGHT = 40;
export const SUBHEADING_HEIGHT = 24;
export const CELL_PADDING = 4;
/** A row's padding and rule. */
const ROW_EXTRA = 5;
/** What a box's padding and border take from its width, and add to its height. */
export const BOX_EXTRA = { width: 24, height: 12 };

export function heading(text: string): Block {
  return { html: tag('h2', text), height: HEADING_HEIGHT, keepWithNext: true };
}

export function coverHeading(text: string): Block {
  return { html: tag('h2.name', text), height: SUBHEADING_HEIGHT, keepWithNext: true };
}

export function subheading(text: string): Block {
  return { html: tag('h3', text), height: SUBHEADING_HEIGHT, keepWithNext: true };
}

/** Text after an optional bold lead. */
export function paragraph(
  text: string,
  { lead = '', selector = 'p', style = TEXT.body, boxed = false } = {},
): Block {
  const extra = boxed ? BOX_EXTRA : { width: 0, height: 0 };
  const lines = heightOf(`${lead} ${text}`.trim(), PAGE_WIDTH - extra.width, style);
  const html = tag(boxed ? `${selector}.box` : selector, lead && [tag('b', lead), ' '], text);
  return { html, height: GAP + extra.height + lines };
}

export function smallPrint(text: string): Block {
  return paragraph(text, { selector: 'p.small.muted', style: TEXT.small });
}

/** Empty if there is nothing to draw. */
export function chartBlocks(draw: DrawChart, wording: SummaryWording, plotHeight = 100): Block[] {
  const chart = draw(wording, { width: PAGE_WIDTH, scheme: 'light', plotHeight });
  return chart ? [{ html: drawing(chart.svg), height: chart.height }] : [];
}

/** Columns are a heading and a width. */
export function tableOf(selector: string, columns: [string, number][]): Table {
  const heights = columns.map(([name, width]) => heightOf(name, width, TEXT.small));
  const cells = columns.map(([name, width]) => tagWith(`style="width:${width}px"`, 'th', name));
  return {
    selector,
    head: tag('thead', tag('tr', cells)),
    headHeight: GAP + ROW_EXTRA + Math.max(...heights),
  };
}

export function cellHeight(text: string, width: number, style: TextStyle = TEXT.body): number {
  return Math.max(style.line, heightOf(text, width - 2 * CELL_PADDING, style));
}

/** `height` is that of the tallest cell's text. */
export function rowOf(
  table: Table,
  cells: Content,
  height = TEXT.body.line,
  selector = 'tr',
): Block {
  return { html: tag(selector, cells), height: height + ROW_EXTRA, table };
}
