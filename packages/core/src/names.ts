import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Reason } from './errors.ts';
import { LIMITS } from './limits.ts';

// Controls and lone surrogates cannot be stored, and direction overrides would turn the text around a name.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069\u200B]/gu;
const ONLY_INVISIBLE = /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** One line of the user's text as it is stored: composed, trimmed, with single spaces. */
export function cleanLine(text: string): string {
  return text
    .replace(/\s/g, ' ')
    .replace(UNPRINTABLE, '')
    .replace(/ {2,}/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Checks a cleaned line, counting characters as a reader would: an emoji is one. */
export function lineFault(
  line: string,
  maxChars: number,
): Extract<Reason, 'required' | 'too_long'> | null {
  if (ONLY_INVISIBLE.test(line)) return 'required';
  // The cheap test comes first, so that a huge input is refused without being measured.
  const tooLong =
    line.length > LIMITS.nameBytes ||
    utf8Length(line) > LIMITS.nameBytes ||
    countGraphemes(line) > maxChars;
  return tooLong ? 'too_long' : null;
}

function utf8Length(text: string): number {
  return encodeURI(text).replace(/%../g, '.').length;
}

export function initialOf(name: string): string {
  const [first = ''] = splitGraphemes(name);
  return first.toUpperCase();
}

/** Text as it is compared and searched: without case and accents. */
export function foldText(text: string): string {
  return cleanLine(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

/** Whether two names would be taken for the same person. */
export function sameName(a: string, b: string): boolean {
  return foldText(a) === foldText(b);
}

/** The names in a typed list. On lines of their own they may hold commas; a single line is split at them. */
export function splitNames(typed: string): string[] {
  return typed
    .split(typed.includes('\n') ? '\n' : /[,;]/)
    .map(cleanLine)
    .filter(Boolean);
}
