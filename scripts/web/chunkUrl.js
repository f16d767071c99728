/** Stands in for Expo's module of this function: a lazy chunk's address is relative to the page. */
export function buildUrlForBundle(path) {
  return new URL(path, document.baseURI).href;
}
