import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

/** `encoding` is for text that is not Unicode. It is the user's answer, as no detector can go by a few names. */
export function decodeText(bytes: Uint8Array, encoding: string): { text: string; isUnicode: boolean } {
  try {
    return { text: getBOMEncoding(bytes) ? legacyHookDecode(bytes) : utf8toString(bytes), isUnicode: true };
  } catch {
    return { text: legacyHookDecode(bytes, encoding), isUnicode: false };
  }
}
