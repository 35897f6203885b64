/** A size of text and its line height, in CSS pixels. */
export interface TextStyle {
  size: number;
  line: number;
}

/** The stylesheet and the page breaks are both worked out from these. */
export const TEXT = {
  title: { size: 18, line: 23 },
  lead: { size: 12, line: 16 },
  body: { size: 11, line: 15 },
  small: { size: 10, line: 13 },
} satisfies Record<string, TextStyle>;

/** No character is wider than this, in ems. Emoji come nearest. */
const WIDEST = 1.4;

/** Text cannot be measured here, so these are upper limits for Helvetica and Roboto, bold too. */
const ASCII_WIDTHS = Array.from({ length: 128 }, (_, code) => {
  const character = String.fromCharCode(code);
  if (/[ ijlI.,']/.test(character)) return 0.29;
  if (/[ftr:;!()/-]/.test(character)) return 0.39;
  if (/[mwMW@%\t]/.test(character)) return 0.98;
  return /[A-Z&]/.test(character) ? 0.78 : 0.6;
});

/** Alphabets, Hebrew and Arabic among them, lie below this code. */
const FIRST_WIDE_CODE = 0x900;

function emsOf(text: string): number {
  let ems = 0;
  for (const character of text) {
    const code = character.charCodeAt(0);
    ems += ASCII_WIDTHS[code] ?? (code < FIRST_WIDE_CODE ? 1 : WIDEST);
  }
  return ems;
}

/** A line break, or a word with the spaces after it. */
const PIECES = /\r\n?|\n|[^ \r\n]+ *| +/g;

/** At least as many lines as a browser needs. Joined, they are the text again. */
function wrap(text: string, width: number, { size }: TextStyle): string[] {
  const room = width / size;
  const lines = [''];
  let used = 0;
  const place = (piece: string, ems: number): void => {
    if (used > 0 && used + ems > room) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += ems;
  };
  for (const piece of text.match(PIECES) ?? []) {
    const ems = emsOf(piece);
    if (/^[\r\n]/.test(piece)) {
      lines[lines.length - 1] += piece;
      lines.push('');
      used = 0;
    } else if (ems <= room) place(piece, ems);
    else {
      // A word longer than a line starts a new one, and breaks anywhere.
      if (used > 0) used = room;
      for (const character of piece) place(character, emsOf(character));
    }
  }
  return lines;
}

/** The most that text can need, in CSS pixels. */
export function heightOf(text: string, width: number, style: TextStyle): number {
  return text === '' ? 0 : wrap(text, width, style).length * style.line;
}

const STARTS_RIGHT_TO_LEFT = /^[^A-Za-z]*[\u0590-\u08FF]/;
const RIGHT_TO_LEFT_MARK = '\u200F';

/** Cuts text into parts of limited height: `first` for the first of them, and then `later`. */
export function splitText(
  text: string,
  width: number,
  style: TextStyle,
  heights: { first: number; later: number },
): string[] {
  const lines = wrap(text, width, style);
  const parts: string[] = [];
  let cutParagraph = '';
  for (let height = heights.first; lines.length > 0; height = heights.later) {
    const part = lines.splice(0, Math.max(1, Math.floor(height / style.line))).join('');
    // A paragraph that is cut keeps its direction, even if its next word is a Latin one.
    const kept = (STARTS_RIGHT_TO_LEFT.test(cutParagraph) ? RIGHT_TO_LEFT_MARK : '') + part;
    parts.push(kept.replace(/(\r\n?|\n)$/, ''));
    cutParagraph = (cutParagraph + part).split(/[\r\n]/).pop() ?? '';
  }
  return parts;
}
