import { randomBytes } from 'node:crypto';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { gzipSync, strToU8, zipSync } from 'fflate';
import { encodingFor } from '@/domain/transfer/encodings';
import { aFile, atOnce, fitFile, GPX, HEVY, METRIC, read, STRONG } from '@/testing/transferFixtures';
import { Cancelled, createJob } from './job';
import { FILE_LIMITS } from './limits';
import { readFiles } from './readFiles';

const bytesOf = (text: string, encoding: BufferEncoding) => new Uint8Array(Buffer.from(text, encoding));
const outsideQuotes = /,(?=(?:[^"\n]*"[^"\n]*")*[^"\n]*$)/gm;

describe('a file as people save it reads like the clean one', () => {
  test.each<[string, string | Uint8Array]>([
    ['semicolons and decimal commas', STRONG.replace(outsideQuotes, ';').replace(/(\d)\.(\d)/g, '$1,$2')],
    ['tabs', STRONG.replace(outsideQuotes, '\t')],
    ['a space after each comma', STRONG.replace(outsideQuotes, ', ')],
    ['Windows line ends and a byte-order mark', `\ufeff${STRONG.replaceAll('\n', '\r\n')}`],
    ['a title and empty rows', `My training,,,\n\n${STRONG.replace('\n', '\n,,,,\n')}\n,,,\n`],
    ['a header in capitals', STRONG.replace(/.*/, (header) => header.toUpperCase())],
    ['dates from a spreadsheet', STRONG.replace(/2026-12-(\d\d) (\d\d:\d\d):\d\d/g, '12/$1/26 $2')],
    ['units typed in the cells', STRONG.replace('102.5', '102.5 kg')],
    ['Windows’ own encoding', bytesOf(STRONG, 'latin1')],
    ['UTF-16', bytesOf(`\ufeff${STRONG}`, 'utf16le')],
    ['gzip', gzipSync(strToU8(STRONG))],
  ])('%s', async (_, content) => {
    const { totals, workouts, leftOut } = await read(content);
    expect(totals).toEqual((await read(STRONG)).totals);
    expect(workouts[0]).toMatchObject({ name: 'Legs, heavy', entries: [{}, { name: 'Pont très lent' }] });
    expect(leftOut).toEqual([]);
  });

  test.each(['é', '💪', 'Жим', '胸'])('a lone %s at the end of a long file is not garbled', async (name) => {
    const filler = `${STRONG.split('\n')[2]}\n`.repeat(2000);
    const { workouts } = await read(
      `${STRONG.replace('è', 'e')}${filler}2026-12-20 10:00:00,${name},1h,Curl,1,5,5,0,0,,,`,
    );
    expect(workouts.at(-1)!.name).toBe(name);
  });
});

describe('an older encoding', () => {
  test.each([
    [['en-GB'], 'Knebøy', createSinglebyteEncoder('windows-1252')],
    [['pl-PL', 'de-DE'], 'Podciąganie', createSinglebyteEncoder('windows-1250')],
    [['en-US', 'ru-RU'], 'Жим', createSinglebyteEncoder('windows-1251')],
    [['zh-Hans-CN'], '深蹲', createMultibyteEncoder('gbk')],
    [['zh-Hant-TW'], '臥推', createMultibyteEncoder('big5')],
    [['ja-JP'], '胸', createMultibyteEncoder('shift_jis')],
  ])('goes by the languages %j, and is asked about with %s', async (languages, name, encode) => {
    const file = encode(STRONG.replace('Pont très lent', name));
    const { workouts, questions } = await read(file, { encoding: encodingFor(languages) });
    expect([workouts[0]!.entries[1]!.name, questions.encoding]).toEqual([name, name]);
  });

  test('is not asked about for Unicode, even with a replacement character in it', async () => {
    const { workouts, questions } = await read(STRONG.replace('Slept well', 'Slept \ufffd'), {
      encoding: 'gbk',
    });
    expect([workouts[0]!.entries[1]!.name, questions.encoding]).toEqual(['Pont très lent', undefined]);
  });
});

test('lists each row that it leaves out, by its line in the file', async () => {
  const row = (cells: string) => `2026-12-17 10:00:00,A,1h,${cells}`;
  const { leftOut, totals } = await read(
    STRONG +
      [
        row('Curl,1,5,5,0,0,"two\nlines",,'),
        row('Curl,2,heavy,5,0,0,,,'),
        row(',3,5,5,0,0,,,'),
        row('Curl,4,12,5,5,0,0,,,9'),
        'Total,,,,,999,,,,,,',
        row('Curl,5,10'),
      ].join('\n'),
  );
  expect(totals.sets).toBe(5);
  expect(leftOut.map(({ line, cause }) => `${line}: ${cause}`)).toEqual([
    '9: Weight is “heavy”, which is not a number.',
    '10: The row names no exercise.',
    '11: The row has more cells than the header has columns.',
    '12: Date is “Total”, which is not a date.',
    '13: The row is cut short.',
  ]);
});

test('reads a zip of zips, and lists what in it is no workout', async () => {
  const run = gzipSync(fitFile('2026-06-07T08:00:00Z', [{ sport: 1, laps: [[5000, 1500]] }]));
  const { readings, refused } = await read(
    zipSync({
      'hevy.csv': strToU8(HEVY),
      'more.zip': zipSync({ 'run.fit.gz': run, 'walk.gpx': strToU8(GPX) }),
      'clubs.csv': strToU8('Club,Members\nHarriers,12'),
      'photo.jpg': new Uint8Array(9),
      '__MACOSX/._hevy.csv': new Uint8Array(9),
    }),
  );
  expect(readings.map(({ source }) => source)).toEqual(['Hevy', 'FIT', 'GPX']);
  expect(refused.map(({ fileName }) => fileName)).toEqual(['photo.jpg', 'clubs.csv']);
});

describe('a refusal names its cause', () => {
  const nested = [1, 2, 3, 4, 5].reduce((inner) => zipSync({ inner }), strToU8(STRONG) as Uint8Array);
  const swollen = zipSync({ 'a.csv': new Uint8Array(randomBytes(200_000)) });
  // The unpacked size, in the zip's directory.
  const directory = Buffer.from(swollen).lastIndexOf('PK\x01\x02');
  new DataView(swollen.buffer).setUint32(directory + 24, FILE_LIMITS.fileBytes + 1, true);

  test.each<[string | Uint8Array, RegExp]>([
    ['', /empty/],
    ['Name,Street,Town,Phone\nA,B,C,1', /not an export/],
    ['Date,Exercise,Sets,Reps,Weight\n2026-12-01,Squat,3,5,100', /no “category” column/],
    ['Datum,Übung,Sätze,Wdh.,Gewicht\n2026-12-01,Squat,3,5,100', /not an export/],
    [STRONG.split('\n')[0]!, /Strong file holds no workouts/],
    [STRONG.replace('Reps', 'Other'), /no “reps” column/],
    ['{"app": "hybrid-planner"}', /Restore a backup/],
    [zipSync({ 'xl/workbook.xml': strToU8('<a/>') }), /Save it as CSV/],
    [zipSync({ 'a.csv': strToU8(STRONG) }).slice(0, -30), /damaged, cut short/],
    [gzipSync(strToU8(STRONG)).slice(0, -30), /damaged, cut short/],
    [`${STRONG}2026-12-20,"${'x'.repeat(3_000_000)}`, /Line 7 never ends/],
    [
      STRONG + `${STRONG.split('\n').slice(3, 5).join('\n')}\n`.repeat(250),
      /line 2 has more than 500 exercises/,
    ],
    [nested, /nested more than 4 deep/],
    [swollen, /Unpacked, a.csv is larger than the limit of 100 MB/],
    [STRONG + 'x\n'.repeat(FILE_LIMITS.rows), /more than 500,000 rows/],
  ])('%#', async (content, cause) => {
    const { refusal, readings } = await read(content);
    expect([refusal, readings]).toEqual([expect.stringMatching(cause), []]);
  });

  test('a file past the size limit is not even opened', async () => {
    const file = { name: 'big.csv', size: FILE_LIMITS.fileBytes + 1, read: jest.fn() };
    expect((await readFiles([file], METRIC, atOnce)).refused[0]!.cause).toMatch(/limit of 100 MB/);
    expect(file.read).not.toHaveBeenCalled();
  });
});

test('reports rising progress, and stops when cancelled', async () => {
  const file = aFile(STRONG + `${STRONG.split('\n')[2]}\n`.repeat(3000));
  const shares: number[] = [];
  await readFiles([file], METRIC, { step: async (done) => void shares.push(done) });
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBeGreaterThan(0.9);

  const cancelling = new AbortController();
  const reading = readFiles([file], METRIC, createJob(undefined, cancelling.signal));
  cancelling.abort();
  await expect(reading).rejects.toBeInstanceOf(Cancelled);
});
