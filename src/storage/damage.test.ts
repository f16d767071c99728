import fc from 'fast-check';
import { readBackup } from '@/formats/readBackup';
import { backupFile } from '@/state/transfer/backups';
import { fakeServices } from '@/testing/fakeServices';
import stored from '@/testing/fixtures/stored-format-1.json';
import { MemoryStore } from '@/testing/MemoryStore';
import { openTestApp } from '@/testing/testApp';
import { aFile, atOnce } from '@/testing/transferFixtures';

test('@faults with any value cut short or changed, the app opens, and makes a backup that it can restore', async () => {
  const whole = new MemoryStore(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]));
  // Opening brings the fixture's summaries up to date, so that damage to them is not simply written over.
  (await openTestApp(fakeServices(whole))).lifetime.end();

  const damage = fc
    .constantFrom(...whole.values)
    .chain(([key, text]) =>
      fc
        .tuple(fc.noBias(fc.nat(text.length - 1)), fc.option(fc.constantFrom(...'x0"'), { freq: 5 }))
        .map(
          ([at, letter]) => [key, text.slice(0, at) + (letter ? letter + text.slice(at + 1) : '')] as const,
        ),
    );
  await fc.assert(
    fc.asyncProperty(damage, async (damaged) => {
      const app = await openTestApp(fakeServices(new MemoryStore([...whole.values, damaged])));
      const { text } = await backupFile(app, atOnce);
      const { app: _app, format: _format, createdAt: _at, ...data } = await readBackup(aFile(text), atOnce);
      expect(data).toEqual(await app.db.readAll());
      app.lifetime.end();
    }),
    {
      numRuns: 200,
      examples: [[['index', whole.values.get('index')!.replace('"date":"2027-01-06', '"dxte":"2027-01-06')]]],
    },
  );
});
