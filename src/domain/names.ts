// Rules for the text that passengers type: place names and trip labels.

import { countGraphemes } from 'unicode-segmenter/grapheme';

const MAX_NAME_LENGTH = 40;
/** One character can hold any number of combining marks. An emoji needs 15. */
const MAX_NAME_CODE_UNITS = MAX_NAME_LENGTH * 16;

/** Trims, and collapses pasted line breaks and runs of spaces. */
export function normaliseName(text: string): string {
  return text.replace(/[\s\u200B]+/g, ' ').trim();
}

/** Returns the error to show, if any. An emoji counts as one character. */
export function validateLabel(text: string): string | null {
  const name = normaliseName(text);
  const length = countGraphemes(name);
  if (length > MAX_NAME_LENGTH) {
    return `Use ${MAX_NAME_LENGTH} characters or fewer. This has ${length}.`;
  }
  return name.length > MAX_NAME_CODE_UNITS ? 'Use a shorter name.' : null;
}

/** Unlike a label, a place name is required. */
export function validatePlaceName(text: string): string | null {
  return normaliseName(text) === ''
    ? 'Give this place a name.'
    : validateLabel(text);
}
