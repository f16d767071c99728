const NARROW = /[ijlftrI1 .,/'’-]/;
const WIDE = /[mwMW]/;
const CAPITAL = /[A-Z]/;

function characterWidth(character: string): number {
  if (NARROW.test(character)) return 0.36;
  if (WIDE.test(character)) return 0.9;
  return CAPITAL.test(character) ? 0.7 : 0.61;
}

/**
 * About how wide semibold text is at a font size of 1. It lets a tight layout be chosen before it is drawn,
 * where measuring would draw it twice.
 */
export function textWidth(text: string): number {
  return Array.from(text).reduce((width, character) => width + characterWidth(character), 0);
}
