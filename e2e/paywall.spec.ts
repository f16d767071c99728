import type { Page } from '@playwright/test';
import type { WorkoutTemplate } from '@/domain/model';
import { addExercise, button, field } from './support/flows';
import { seed } from './support/seed';
import { expect, expectAccessible, openApp, pauseClock, test } from './support/test';

const FIVE_TEMPLATES = ['One', 'Two', 'Three', 'Four', 'Five'].map((name): WorkoutTemplate => ({
  id: name,
  name: `Mine ${name}`,
  typeId: 'strength',
  categoryId: null,
  notes: '',
  entries: [],
  isBuiltIn: false,
  createdAt: '2027-01-01T00:00:00.000Z',
}));

const paywall = (page: Page) => page.getByRole('dialog', { name: 'Hybrid Planner PRO' });

async function openTemplates(page: Page) {
  await openApp(page);
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('tab', { name: /templates/i }).click();
}

// PRO cannot lapse in a browser, so here it is an undone delete that takes the draft's place.
test('a draft survives the Paywall, and is saved once PRO is on', async ({ page }) => {
  await seed(page, { templates: FIVE_TEMPLATES });
  await openTemplates(page);
  await button(page, /^Mine Five/).click();
  await expect(button(page, 'Delete template')).toBeVisible();
  // Undo is on offer for only a few seconds, so time moves by hand until it is taken.
  await pauseClock(page);
  await button(page, 'Delete template').click();
  await button(page, 'New template').click();
  await expect(async () => {
    await page.clock.runFor(50);
    await expect(field(page, 'Name')).toBeVisible({ timeout: 500 });
  }).toPass();
  await page.clock.runFor(500);
  await button(page, 'Undo').click();
  await page.clock.resume();

  await field(page, 'Name').fill('Mine Six');
  await addExercise(page, 'Squat');
  await button(page, 'Save').click();
  await expect(paywall(page)).toContainText('You have used your 5 free workout templates.');
  await button(page, 'Not now').click();
  await expect(field(page, 'Name')).toHaveValue('Mine Six');

  await button(page, 'Save').click();
  await button(page, 'Unlock PRO').click();
  await expect(page.getByText('Template saved')).toBeVisible();
  await openTemplates(page);
  await expect(button(page, /^Mine /)).toHaveCount(6);
  await button(page, /^Mine Six/).click();
  await expect(page.getByRole('dialog')).toContainText('Squat');
});

test('@a11y at a limit the Paywall names it, and its terms open over it', async ({ page }) => {
  await seed(page, { templates: FIVE_TEMPLATES });
  await openTemplates(page);
  await button(page, 'New template').click();
  await expect(paywall(page)).toContainText('5 of 5 free used');
  await expectAccessible(page);
  await button(page, 'Terms of use').click();
  await expect(page.getByRole('dialog', { name: 'Terms of use' })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await button(page, 'Unlock PRO').click();
  await expect(page.getByRole('heading', { name: 'New template' })).toBeVisible();
});
