export type TextDirection = 'ltr' | 'rtl';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const ISOLATED_TEXT = /\u2068[^\u2069]*\u2069/g;
const LETTER = /\p{Letter}/u;
const LETTERS = /\p{Letter}/gu;
const RIGHT_TO_LEFT_BLOCKS = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const ARABIC_BLOCKS = /[\u0600-\u06FF\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC]/;
const ARABIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Counts as the server does; `text.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Replaces Arabic and Persian digits with Latin ones. */
export function normalizeDigits(text: string): string {
  // Both ranges start at a multiple of 16, so the remainder is the digit's value.
  return text.replace(ARABIC_AND_PERSIAN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

export function containsArabic(text: string): boolean {
  return ARABIC_BLOCKS.test(text);
}

function getLetterDirection(letter: string): TextDirection {
  return RIGHT_TO_LEFT_BLOCKS.test(letter) ? 'rtl' : 'ltr';
}

/** Returns the direction of the first letter outside isolates, or null if there is none. */
export function getTextDirection(text: string): TextDirection | null {
  const firstLetter = LETTER.exec(text.replace(ISOLATED_TEXT, ''))?.[0];
  return firstLetter ? getLetterDirection(firstLetter) : null;
}

/** Wraps `text` in a bidi isolate if any of its letters runs against `sentenceDirection`. */
export function isolateText(text: string, sentenceDirection: TextDirection): string {
  const letters = text.match(LETTERS) ?? [];
  const hasOppositeLetter = letters.some(
    (letter) => getLetterDirection(letter) !== sentenceDirection,
  );
  return hasOppositeLetter ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}` : text;
}
