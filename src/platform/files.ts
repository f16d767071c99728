import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { MIME_TYPES, type Files } from './fileTypes';

const APPLE_TYPES = { json: 'public.json', csv: 'public.comma-separated-values-text' } as const;

const SHARED_FOLDER = 'Shared';
/** Where expo-document-picker puts its copies. */
const PICKED_FOLDER = 'DocumentPicker';

function clear(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

export const files: Files = {
  async pick({ multiple }) {
    clear(PICKED_FOLDER);
    // Every type is offered: the systems have none for FIT, and the importer goes by content.
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, size: file.size, read: () => file.bytes() };
    });
  },

  async save({ name, kind, text }) {
    // The copy outlives the sheet, as an Android app may read it later. The next one replaces it.
    clear(SHARED_FOLDER);
    const file = new File(Paths.cache, SHARED_FOLDER, name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: MIME_TYPES[kind], UTI: APPLE_TYPES[kind], dialogTitle: name });
    return 'offered';
  },

  clearCopies() {
    clear(PICKED_FOLDER);
    clear(SHARED_FOLDER);
  },
};
