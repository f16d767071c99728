import { isomorphicDecode, isomorphicEncode, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import { unique } from 'remeda';

const SAMPLE_BYTES = 8000;
const PHRASE_BEYOND_ASCII = /\b[A-Za-z ]{0,30}[\x80-\xff][^\n,;\t"<]*|[\x80-\xff][^\n,;\t"<]*/g;

/**
 * chardet takes seconds over a whole export, so it is shown the phrases on which encodings differ.
 * They are repeated, as it wants four characters before it is sure of anything.
 */
function sampleOf(bytes: Uint8Array): Uint8Array {
  const raw = isomorphicDecode(bytes);
  const phrases = /[\x80-\xff]/.test(raw) ? unique(raw.match(PHRASE_BEYOND_ASCII) ?? []) : [];
  return isomorphicEncode(`${phrases.join(' ').slice(0, SAMPLE_BYTES)} `.repeat(4).slice(0, SAMPLE_BYTES));
}

export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detect(sampleOf(bytes)) ?? undefined);
}
