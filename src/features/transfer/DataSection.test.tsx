import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from '@/platform/files';
import { aWorkout } from '@/testing/builders';
import { importFiles } from '@/testing/importing';
import { renderApp, settle, tap } from '@/testing/renderApp';
import { fitFile, HEVY, STRONG } from '@/testing/transferFixtures';

// The file system is Expo's own in-memory stand-in. The picker and the share sheet are the system's.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

// A phone has no Buffer. Seeing Node's, the library would take Expo's UTF-8-only TextDecoder for Node's too.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  const library = jest.requireActual('@exodus/bytes/encoding.js');
  Object.assign(globalThis, { Buffer: nodeBuffer });
  return library;
});

function willPick(...contents: (string | Uint8Array)[]) {
  jest.mocked(getDocumentAsync).mockImplementationOnce(async () => ({
    canceled: false,
    assets: contents.map((content, index) => {
      const file = new File(Paths.cache, 'DocumentPicker', `${index}`);
      file.create({ intermediates: true });
      file.write(content);
      return { name: `file ${index}`, uri: file.uri, lastModified: 0 };
    }),
  }));
}

async function openSettings() {
  const app = await renderApp();
  await tap(/Settings/, 'tab');
  await settle();
  return app;
}

test('imports picked files after a preview', async () => {
  const { db } = await openSettings();
  willPick(STRONG, fitFile('2026-12-01T08:00:00Z', [{ sport: 2, laps: [[20_000, 2400]] }]));
  await tap(/^Import workouts/);
  await tap('102.5 lb', 'radio');
  await tap('Import 3 workouts');
  const { workouts } = await db.readAll();
  expect(workouts.map(({ typeId }) => typeId)).toEqual(['cycling', 'strength', 'running']);
  expect(workouts[1]!.entries[0]!.sets[1]!.weightKg).toBeCloseTo(46.493);
});

test('names the files that one answer applies to', async () => {
  await openSettings();
  willPick(STRONG, HEVY, STRONG.replaceAll('2026', '2025'));
  await tap(/^Import workouts/);
  expect(
    screen.getAllByText('Applies to file 0, file 2. If they differ, import them separately.'),
  ).toHaveLength(2);
  await tap('Import 5 workouts');
});

test('says how many workouts go with an import, and how many a later file keeps', async () => {
  const app = await openSettings();
  await act(() => importFiles(app, STRONG, HEVY));
  await act(() => importFiles(app, `${STRONG}2026-12-28 07:00:00,Core,5min,Plank,1,0,0,0,60,,,`));
  await tap(/^Past imports/);
  await tap(/^Remove Strong, Hevy/);
  expect(
    screen.getByText(/^1 workout is deleted.* 2 workouts that another import also holds will stay/),
  ).toBeTruthy();
  await tap('Remove import');
  await tap(/^Past imports/);
  expect(screen.getByText(/^3 workouts · /)).toBeOnTheScreen();
});

test.each(['latin1', 'utf16le'] as const)(
  'reads %s, which a phone’s own decoder cannot',
  async (encoding) => {
    const { db } = await openSettings();
    willPick(new Uint8Array(Buffer.from(encoding === 'latin1' ? STRONG : `\ufeff${STRONG}`, encoding)));
    await tap(/^Import workouts/);
    await tap('Import 2 workouts');
    expect(db.get('exercises')).toMatchObject([{ name: 'Pont très lent' }]);
  },
);

test('shows the words of an older encoding, and spells them in the alphabet that is chosen', async () => {
  const { db } = await openSettings();
  willPick(new Uint8Array(Buffer.from(STRONG.replace('Pont très lent', 'Podci\xb9ganie'), 'latin1')));
  await tap(/^Import workouts/);
  await tap('Alphabet: Western European');
  await tap('Central European', 'radio');
  expect(screen.getByText(/misspelt: Podciąganie/)).toBeOnTheScreen();
  await tap('Import 2 workouts');
  expect(db.get('exercises')).toMatchObject([{ name: 'Podciąganie' }]);
});

test('shares a backup that restores, and leaves no copy once they are cleared', async () => {
  const app = await openSettings();
  await act(() => app.workouts.add([aWorkout('2027-01-08', [], { name: 'Größe 💪' })]));
  await tap(/^Save a backup/);
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(options).toMatchObject({ mimeType: 'application/json', UTI: 'public.json' });
  await tap('Yes, it is saved');
  expect(screen.getByText('Last backup: today')).toBeOnTheScreen();

  willPick(await new File(uri).text());
  await act(() => app.workouts.add([aWorkout('2027-01-09')]));
  await tap(/^Restore a backup/);
  expect(screen.getByLabelText('Workouts: 2 here now, 1 in the backup')).toBeOnTheScreen();
  await tap('Replace everything');
  expect((await app.db.readAll()).workouts).toMatchObject([{ name: 'Größe 💪' }]);

  files.clearCopies();
  expect(new Directory(Paths.cache).list()).toEqual([]);
});

test('a share sheet that was only opened is no backup', async () => {
  const { db } = await openSettings();
  await tap(/^Save a backup/);
  await tap('Not yet');
  expect(db.get('lastBackup')).toBeNull();
});

test('a dismissed picker does nothing, and a share that fails is no backup', async () => {
  const { db } = await openSettings();
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  await tap(/^Import workouts/);
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing is not available'));
  await tap(/^Save a backup/);
  expect(screen.getByText('Sharing is not available')).toBeOnTheScreen();
  expect(db.get('lastBackup')).toBeNull();
});
