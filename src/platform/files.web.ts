import { getDocumentAsync } from 'expo-document-picker';
import { MIME_TYPES, type Files } from './fileTypes';

/** A browser may still be reading the address after the click has returned. */
const KEEP_URL_MS = 60_000;

export const files: Files = {
  async pick({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    return (assets ?? []).flatMap(({ file, uri }) => {
      URL.revokeObjectURL(uri);
      if (!file) return [];
      return { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
    });
  },

  async save({ name, kind, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: MIME_TYPES[kind] }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
    return 'saved';
  },

  // A browser makes no copies.
  clearCopies: () => undefined,
};
