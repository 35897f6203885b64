import { PAGE_MARGIN, type Paper } from '@/constants/paper';
import { bandColours, palettes } from '@/constants/tokens';

const { accent, accentTint, danger, line, muted, outline, page, surface, text } = palettes.light;

const BANDS = Object.entries(bandColours)
  .map(([band, { fill, ink }]) => `.${band} { background: ${fill}; color: ${ink}; }`)
  .join('\n');

/** System fonts only: a phone prints without the app's own. */
export function reportStyles(paper: Paper): string {
  return `
@page {
  size: ${paper.name};
  margin: ${PAGE_MARGIN}pt;
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 10px sans-serif; color: ${muted}; }
}
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  margin: 0; background: ${surface}; color: ${text}; -webkit-text-size-adjust: 100%;
  font: 12px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
}
@media screen { body { max-width: 800px; margin: auto; padding: 40px; } }
h1 { margin: 2px 0; font-size: 28px; line-height: 1.2; }
h2 {
  margin: 20px 0 8px; padding-bottom: 3px; border-bottom: 1px solid ${accent};
  color: ${accent}; font-size: 15px; break-after: avoid;
}
h3 { margin: 10px 0 2px; font-size: 12px; break-after: avoid; }
p { margin: 0 0 4px; }
svg { display: block; width: 100%; }
.whole, .tiles, .bands, .chart, .note, .signs, tr { break-inside: avoid; }
.lead { break-after: avoid; }
.muted { color: ${muted}; }
.typed { white-space: pre-wrap; overflow-wrap: anywhere; }
.name { color: ${muted}; font-size: 10px; font-weight: 600; text-transform: uppercase; }

.cover { break-after: page; }
@media print { .cover + section > h2 { margin-top: 0; } }
header { padding: 2px 0 2px 16px; border-left: 5px solid ${accent}; }
.range { font-size: 17px; }
.comment { padding: 8px 12px; border-radius: 6px; background: ${accentTint}; }
.tiles { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8px; }
.tile { padding: 7px 12px; border: 1px solid ${line}; border-radius: 6px; background: ${page}; font-size: 11px; }
.value { font-size: 24px; font-weight: 600; line-height: 1.25; }
.value small { font-size: 12px; font-weight: 400; }
.band { padding: 2px 8px; border-radius: 10px; font-size: 12px; vertical-align: 4px; }
.bands { display: flex; margin-top: 8px; overflow: hidden; border-radius: 6px; }
.bands div { display: flex; flex: 1; justify-content: space-between; padding: 5px 10px; font-size: 11px; }
.signs { margin-top: 12px; padding: 7px 12px; border: 1px solid ${danger}; border-left-width: 5px; border-radius: 6px; }
.smallprint { margin-top: 12px; color: ${muted}; font-size: 10px; }

.columns { display: flex; gap: 28px; }
.columns > div { flex: 1; }
.columns > .wide { flex: 0 0 440px; }
.columns > .torso { flex: 0 0 170px; }
.sides { display: flex; justify-content: space-between; color: ${muted}; font-size: 10px; }
table { width: 100%; border-collapse: collapse; line-height: 1.25; }
th, td { padding: 2px 4px; border-bottom: 1px solid ${line}; text-align: left; }
th { border-color: ${outline}; color: ${muted}; font-size: 10px; vertical-align: bottom; }
.figure { text-align: right; }
.days { margin-bottom: 8px; table-layout: fixed; font-size: 10px; }
.days th { font-size: 9px; }
.day { width: 102px; white-space: nowrap; }
.score { width: 92px; white-space: nowrap; }
.days .part { width: 40px; padding: 2px 0; text-align: center; }
.total { display: inline-block; min-width: 24px; border-radius: 3px; font-weight: 600; text-align: center; }
.note { display: grid; grid-template-columns: 150px 1fr; padding: 3px 0; border-top: 1px solid ${line}; }

.scales { font-size: 11px; }
.bullet { display: list-item; margin: 0 0 2px 18px; }
.stools { display: grid; grid-template-columns: repeat(7, 1fr); font-size: 10px; text-align: center; }
.stool { width: 56px; margin: auto; }
${BANDS}`;
}
