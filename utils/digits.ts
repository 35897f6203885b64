/** The zero of each script's digits, which the other nine follow, up to U+FFFF. */
const ZEROS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66,
  0x0de6, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1946, 0x19d0, 0x1a80, 0x1a90,
  0x1b50, 0x1bb0, 0x1c40, 0x1c50, 0xa620, 0xa8d0, 0xa900, 0xa9d0, 0xa9f0, 0xaa50, 0xabf0, 0xff10,
];
/** The comma, then the Arabic, ideographic and full-width points and commas. */
const DECIMAL_MARKS = /[,\u066b\u060c\u3002\uff0e\uff0c]/g;
/** These are invisible, and come with a number pasted from right-to-left text. */
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

function plainDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code < first + 10);
  return zero === undefined ? character : String(code - zero);
}

/** Rewrites any keypad's digits as 0 to 9, and its decimal mark as a point. */
export function plainDigits(text: string): string {
  return [...text]
    .map(plainDigit)
    .join('')
    .replace(DECIMAL_MARKS, '.')
    .replace(DIRECTION_MARKS, '');
}
