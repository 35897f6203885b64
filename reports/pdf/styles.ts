import { PAGE_WIDTH, type Paper } from '@/constants/paper';
import { bandColours, palettes } from '@/constants/tokens';
import { CELL_PADDING, GAP, HEADING_HEIGHT, SUBHEADING_HEIGHT } from './blocks';
import { TOPIC_WIDTH } from './coverFacts';
import { TEXT, type TextStyle } from './lines';
import { FOLIO_WIDTH } from './pages';
import { STOOLS_HEIGHT, TORSO_HEIGHT } from './sections';

const { accent, accentTint, danger, line, muted, outline, page, surface, text } = palettes.light;

const BANDS = Object.entries(bandColours)
  .map(([band, { fill, ink }]) => `.${band} { background: ${fill}; color: ${ink}; }`)
  .join('\n');

const sized = (style: TextStyle): string =>
  `font-size: ${style.size}px; line-height: ${style.line}px;`;

/** System fonts only: a phone prints without the app's own. Heights must agree with `blocks.ts`. */
export function reportStyles(paper: Paper, pageMargin: number): string {
  return `
@page { size: ${paper.name}; margin: ${pageMargin}pt; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  background: ${surface}; color: ${text}; -webkit-text-size-adjust: 100%;
  font-family: Helvetica, Arial, Roboto, sans-serif; ${sized(TEXT.body)}
}
section { width: ${PAGE_WIDTH}px; margin: auto; }
section + section { page-break-before: always; }
@media screen {
  section { box-sizing: content-box; padding: 32px 0; content-visibility: auto; contain-intrinsic-height: auto 880px; }
  section + section { border-top: 8px solid ${line}; }
}
.head { display: flex; margin-bottom: ${GAP}px; padding-bottom: 2px; border-bottom: 1px solid ${outline}; }
.head > div:first-child { flex: 1; text-align: left; }
.folio { width: ${FOLIO_WIDTH}px; text-align: right; white-space: nowrap; }
h1 { ${sized(TEXT.title)} }
h2 {
  height: ${HEADING_HEIGHT}px; padding-top: 18px; border-bottom: 1px solid ${accent};
  color: ${accent}; font-size: 15px; line-height: 18px;
}
h2.name { height: ${SUBHEADING_HEIGHT}px; padding-top: 9px; border: none; ${sized(TEXT.body)} }
h3 { height: ${SUBHEADING_HEIGHT}px; padding-top: 9px; font-size: 11px; }
p, table, .comment { margin-top: ${GAP}px; }
svg { display: block; width: 100%; }
.small { ${sized(TEXT.small)} }
.lead, .signs { ${sized(TEXT.lead)} }
.warning { color: ${danger}; font-weight: 600; }
.muted { color: ${muted}; }
th { white-space: pre-line; }
.typed { white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext; text-align: start; tab-size: 3; }
.name { font-weight: 600; text-transform: uppercase; white-space: nowrap; }

.box { padding: 5px 9px; border: 1px solid ${line}; border-radius: 6px; background: ${page}; }
.signs { border-color: ${danger}; border-left-width: 5px; background: none; }
.comment { background: ${accentTint}; }
.flag { display: flex; gap: 8px; }
:not(.flag) + .flag { margin-top: ${GAP}px; }
.flag > span { flex: 0 0 72px; white-space: nowrap; }
.flag > .typed { min-width: 0; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 2px ${CELL_PADDING}px; border-bottom: 1px solid ${line}; text-align: left; vertical-align: top; }
th { border-color: ${outline}; color: ${muted}; ${sized(TEXT.small)} vertical-align: bottom; }
.figures { margin: 0; }
.figures td:first-child { width: ${TOPIC_WIDTH}px; }
.figures span { margin-right: 3px; white-space: nowrap; }
.weights { width: auto; white-space: nowrap; }
.days th { font-size: 9px; }
.days tr > :not(:first-child):not(:last-child) { padding: 2px 0; text-align: center; }
.days td.warning { text-decoration: underline; }
.days tr > :last-child:not(:first-child) { padding: 2px 0 2px ${2 * CELL_PADDING}px; }
.jump td { border-top: 2px solid ${text}; }
.days td:not(:last-child), .cover .days td { white-space: nowrap; }
.days.scored tr > :nth-child(2):not(:last-child) { text-align: left; }
.total { display: inline-block; min-width: 26px; border-radius: 3px; font-weight: 600; text-align: center; }

.columns { display: flex; gap: 48px; height: ${TORSO_HEIGHT}px; }
.columns > div { flex: 0 0 280px; }
.columns > .torso { flex-basis: 170px; }
.torso svg { height: ${TORSO_HEIGHT - TEXT.small.line}px; }
.sides { display: flex; justify-content: space-between; }
.stools { display: flex; height: ${STOOLS_HEIGHT}px; padding-top: ${GAP}px; text-align: center; }
.stools > div { flex: 1; }
.stool { width: 56px; margin: auto; }
${BANDS}`;
}
