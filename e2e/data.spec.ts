import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { sampleHistory, seed } from './support/seed';
import { expect, expectAccessible, openApp, test, TODAY } from './support/test';

const STRONG_HEADER = 'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,RPE';
const STRONG = `${STRONG_HEADER}
2027-01-04 18:00:00,Heavy legs,1h,Squat (Barbell),1,225,5,0,0,
2027-01-04 18:00:00,Heavy legs,1h,Kniebeuge spezial,1,95,10,0,0,
2027-01-04 18:00:00,Heavy legs,1h,Squat (Barbell),2,n/a,5,0,0,
2027-01-05 18:00:00,Push day,1h,Bench Press (Barbell),1,135,8,0,0,`;

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function openSettings(page: Page) {
  await openApp(page);
  await tab(page, 'Settings');
}

async function pick(page: Page, action: RegExp, name: string, text: string | Buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, action).click();
  await (await choosing).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

async function download(page: Page, action: RegExp) {
  const downloading = page.waitForEvent('download');
  await button(page, action).click();
  const file = await downloading;
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

test('back up, delete all, restore: every record is equal @data @faults @a11y', async ({ page }) => {
  await seed(page, sampleHistory({ workouts: 60, today: TODAY }));
  await openSettings(page);
  await expect(page.getByText('A good time for a backup')).toBeVisible();
  const backup = await download(page, /^Save a backup/);
  expect(backup.name).toBe(`hybrid-planner-backup-${TODAY}.json`);
  await expect(page.getByText('Last backup: today')).toBeVisible();
  await expect(page.getByText('A good time for a backup')).toBeHidden();

  await button(page, /^Delete all data/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(page.getByText('No workouts this week')).toBeVisible();
  await tab(page, 'Settings');
  await pick(page, /^Restore a backup/, backup.name, backup.text);
  await expect(page.getByLabel('Workouts: 0 here now, 60 in the backup')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();

  await openSettings(page);
  const again = await download(page, /^Save a backup/);
  expect({ ...JSON.parse(again.text), createdAt: '' }).toEqual({ ...JSON.parse(backup.text), createdAt: '' });
});

test('an import is previewed, corrected, undone, and removed later @data @a11y', async ({ page }) => {
  await openSettings(page);
  await pick(page, /^Import workouts/, 'strong.csv', STRONG);
  const preview = page.getByRole('dialog', { name: 'Import from Strong' });
  await expect(preview.getByText('4 Jan 2027 – 5 Jan 2027')).toBeVisible();
  await page.getByRole('radio', { name: '225 lb' }).click();
  await expect(preview.getByText('102 kg × 5')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Left out/).click();
  await expect(page.getByText('Weight is “n/a”, which is not a number.')).toBeVisible();
  await expect(page.getByText('Line 4 · strong.csv')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();

  await button(page, /^Exercises/).click();
  await button(page, /^Kniebeuge spezial/).click();
  await page.getByLabel('Search exercises').fill('front squat');
  await button(page, /^Front Squat/)
    .first()
    .click();
  await expect(page.getByText('Becomes Front Squat')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();

  await button(page, 'Import 2 workouts').dblclick();
  await button(page, 'Undo').click();
  await expect(button(page, /^Past imports/)).toBeHidden();

  await pick(page, /^Import workouts/, 'strong.csv', STRONG);
  await button(page, 'Import 2 workouts').click();
  await expect(page.getByText('2 workouts imported')).toBeVisible();
  await openApp(page);
  await expect(button(page, /^Heavy legs/).first()).toBeVisible();

  await tab(page, 'Settings');
  await pick(page, /^Import workouts/, 'strong.csv', STRONG);
  await expect(page.getByText('Nothing new')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, /^Past imports/).click();
  await expectAccessible(page);
  await button(page, 'Remove Strong · strong.csv').click();
  await button(page, 'Remove import').click();
  await expect(page.getByText('Import removed')).toBeVisible();
  await tab(page, 'Week');
  await expect(page.getByText('No workouts this week')).toBeVisible();
});

test('a preview asks for the alphabet, and lists doubts and duplicates @data @a11y', async ({ page }) => {
  await openSettings(page);
  await pick(page, /^Import workouts/, 'strong.csv', STRONG);
  await button(page, 'Import 2 workouts').click();
  await expect(page.getByText('2 workouts imported')).toBeVisible();
  const polish = `${STRONG_HEADER}
2027-01-04 18:01:00,Nogi,1h,Squat (Barbell),1,100,5,0,0,
2027-01-02 18:00:00,Plecy,99h,Podci\xb9ganie,1,800,5,0,0,`;
  await pick(page, /^Import workouts/, 'polish.csv', Buffer.from(polish, 'latin1'));
  await button(page, 'Alphabet: Western European').click();
  await page.getByRole('radio', { name: 'Central European' }).click();
  await expect(page.getByText('misspelt: Podciąganie')).toBeVisible();
  await expectAccessible(page);

  for (const [list, item] of [
    ['Recorded twice', 'Same as “Heavy legs”'],
    ['Unlikely values', '800 kg'],
    ['Adjusted', 'A timer ran for 99:00:00'],
  ] as const) {
    await button(page, new RegExp(`^${list}`)).click();
    await expect(page.getByRole('dialog', { name: list })).toContainText(item);
    await expectAccessible(page);
    await button(page, 'Done').click();
  }
});

test('the CSV export is read back, and a file of another kind is refused @data @a11y', async ({ page }) => {
  await seed(page, sampleHistory({ workouts: 20, today: TODAY }));
  await openSettings(page);
  const csv = await download(page, /^Export as CSV/);
  await pick(page, /^Import workouts/, csv.name, csv.text);
  await expect(page.getByText('Nothing new')).toBeVisible();
  await button(page, 'Done').click();
  await pick(page, /^Restore a backup/, csv.name, csv.text);
  await expect(page.getByRole('dialog', { name: 'Nothing was restored' })).toContainText(
    'not a Hybrid Planner backup',
  );
  await expectAccessible(page);
});

test('a long import shows its progress and can be cancelled @data @a11y', async ({ page }) => {
  await openSettings(page);
  // The file arrives only when the test lets it, so that no machine is too fast for this.
  await page.evaluate(() => {
    const read = Blob.prototype.arrayBuffer;
    const released = new Promise((resolve) => addEventListener('release', resolve));
    Blob.prototype.arrayBuffer = function () {
      return released.then(() => read.call(this));
    };
  });
  await pick(page, /^Import workouts/, 'strong.csv', STRONG);
  await expect(page.getByRole('progressbar', { name: 'Reading your workouts' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await page.evaluate(() => dispatchEvent(new Event('release')));
  await pick(page, /^Import workouts/, 'later.csv', STRONG);
  await expect(page.getByText('later.csv')).toBeVisible();
  await expect(page.getByText('strong.csv')).toBeHidden();
});
