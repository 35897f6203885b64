import { PAGE_WIDTH } from '@/constants/paper';
import { formatRange } from '@/wording/dateFormats';
import type { Block, Table } from './blocks';
import type { Report } from './context';
import { tag, typed, type Content, type Html } from './html';
import { heightOf, TEXT } from './lines';

// WebKit has no page counters or running heads, and a phone's printer runs no script. So the
// report is cut into pages here, and each is given its own head.

/** The right of a page's head, which has the range and the page number. */
export const FOLIO_WIDTH = 260;
/** The head's rule and the gap under it, and some slack for rounding. */
const HEAD_EXTRA = 14;

/** What a page's head leaves for the rest. */
export function roomUnder(head: string, pageHeight: number): number {
  return pageHeight - heightOf(head, PAGE_WIDTH - FOLIO_WIDTH, TEXT.small) - HEAD_EXTRA;
}

/** The height that a block adds after another, which is more if it opens a table. */
function heightAfter(previous: Block | undefined, block: Block): number {
  const opens = block.table !== previous?.table;
  return block.height + (opens ? (block.table?.headHeight ?? 0) : 0);
}

export const heightOfAll = (blocks: Block[]): number =>
  blocks.reduce((sum, block, at) => sum + heightAfter(blocks[at - 1], block), 0);

export function paginate(blocks: Block[], room: number): Block[][] {
  const pages: Block[][] = [[]];
  let used = 0;
  blocks.forEach((block, at) => {
    let needed = heightAfter(blocks[at - 1], block);
    for (let next = at + 1; blocks[next - 1].keepWithNext && next < blocks.length; next += 1) {
      needed += heightAfter(blocks[next - 1], blocks[next]);
    }
    if (used > 0 && used + needed > room) {
      pages.push([]);
      used = 0;
    }
    const page = pages[pages.length - 1];
    used += heightAfter(page.at(-1), block);
    page.push(block);
  });
  return pages;
}

function withTables(blocks: Block[]): Content {
  const runs: { table?: Table; parts: Content[] }[] = [];
  for (const { table, html } of blocks) {
    if (runs.length === 0 || runs[runs.length - 1].table !== table) runs.push({ table, parts: [] });
    runs[runs.length - 1].parts.push(html);
  }
  return runs.map(({ table, parts }) =>
    table ? tag(table.selector, table.head, tag('tbody', parts)) : parts,
  );
}

/** The first page is the cover, whose title is the label already. */
export function renderPages(pages: Block[][], report: Report): Html[] {
  const { t, title, locale, summary } = report;
  const range = formatRange(summary.range, locale);
  return pages.map((blocks, at) => {
    const folio = t('reports.page.number', { page: at + 1, pages: pages.length });
    const head =
      at === 0
        ? [tag('div', t('reports.page.kind')), tag('div.folio', folio)]
        : [typed('div', title), tag('div.folio', `${range} · ${folio}`)];
    const selector = at === 0 ? 'section.cover' : 'section';
    return tag(selector, tag('div.head.small.muted', head), withTables(blocks));
  });
}
