import type { Page } from '@playwright/test';

import { button, field, planWorkout } from './support/flows';
import { expect, expectAccessible, openApp, test } from './support/test';

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const shown = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });

async function openLibrary(page: Page) {
  await openApp(page);
  await tab(page, 'Library').click();
}

async function openExercise(page: Page, name: string) {
  await field(page, 'Search exercises').fill(name);
  await button(page, name).click();
}

test('search forgives a typo, and keeps the focus while typing', async ({ page }) => {
  await openLibrary(page);
  await button(page, 'Squat').hover();
  await page.mouse.wheel(0, 2000);
  await field(page, 'Search exercises').click();
  await page.keyboard.type('db benhc', { delay: 60 });
  await expect(field(page, 'Search exercises')).toHaveValue('db benhc');
  await expect(button(page, 'Dumbbell Bench Press')).toBeInViewport();
});

test('a filtered list scrolls to its last exercise', async ({ page }) => {
  await openLibrary(page);
  await button(page, 'Filter by type: All types').click();
  await radio(page, 'Yoga').click();
  await button(page, 'Yoga').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(button(page, 'Yin Yoga')).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test('the picker adds several exercises in one visit, one of them new', async ({ page }) => {
  await openApp(page);
  await planWorkout(page, { day: 'Thursday', name: 'Mixed', exercises: [] });
  await button(page, 'Add exercise').click();
  await page.getByRole('checkbox', { name: 'Pick several' }).click();
  await field(page, 'Search exercises').fill('rdl');
  await page.getByRole('checkbox', { name: 'Romanian Deadlift', exact: true }).click();
  await field(page, 'Search exercises').fill('Zombie Hop');
  await button(page, 'Create “Zombie Hop”').click();
  await button(page, 'Save').click();
  await button(page, 'Add 2 exercises').click();
  for (const name of ['Romanian Deadlift', 'Zombie Hop']) {
    await expect(shown(page, name)).toBeVisible();
  }
});

test('a duplicate is edited, used and deleted, and the workout keeps it @faults', async ({ page }) => {
  await openLibrary(page);
  await openExercise(page, 'Squat');
  await button(page, 'Duplicate').click();
  await expect(field(page, 'Name')).toHaveValue('Squat copy');
  await field(page, 'Name').fill('Tempo Squat');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Tempo Squat' })).toBeVisible();

  await openApp(page);
  await planWorkout(page, {
    day: 'Wednesday',
    name: 'Legs',
    exercises: [{ name: 'Tempo Squat', reps: '5' }],
  });
  await openLibrary(page);
  await openExercise(page, 'Tempo Squat');
  await button(page, 'Delete').click();
  await expect(button(page, 'Create “Tempo Squat”')).toBeVisible();
  await openApp(page);
  await expect(page.getByText('Tempo Squat')).toBeVisible();
});

test('a unit set on a built-in exercise is used in workouts after a reload', async ({ page }) => {
  await openLibrary(page);
  await openExercise(page, 'Bench Press');
  await button(page, /Units, rest and notes/).click();
  await radio(page, 'Imperial').click();
  await button(page, 'Save').click();

  await openApp(page);
  const exercises = [{ name: 'Bench Press', weight: '225', reps: '5' }];
  await planWorkout(page, { day: 'Wednesday', name: 'Push', exercises });
  await button(page, 'Back').click();
  await expect(page.getByText('1 × 5 · 225 lb')).toBeVisible();
});

test('a workout is saved as a template, twice, and planned from the Library', async ({ page }) => {
  await openApp(page);
  const exercises = [{ name: 'Squat', sets: 3, weight: '100', reps: '5' }];
  await planWorkout(page, { day: 'Monday', name: 'Leg day', exercises });
  await button(page, 'Save as template').click();
  await expect(page.getByText('Saved as a template')).toBeVisible();
  await button(page, 'Save as template').click();
  await expect(page.getByRole('dialog').getByLabel('Name')).toHaveValue('Leg day copy');
  await button(page, 'Save').click();

  await openLibrary(page);
  await tab(page, 'Workout templates').click();
  await button(page, 'Leg day copy').click();
  await button(page, 'Plan on a date').click();
  await button(page, 'Tomorrow').click();
  await expect(page.getByText('Planned for Thursday 7 Jan')).toBeVisible();
  await expect(shown(page, '3 × 5 · 100 kg')).toBeVisible();
});

test('a day’s “+” starts from a built-in template', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add workout on Saturday').click();
  await button(page, 'Use a template').click();
  await field(page, 'Search templates').fill('race fitness');
  await button(page, 'Fitness Race').click();
  await expect(field(page, 'Name')).toHaveValue('Fitness Race');
  await expect(shown(page, 'Station Run')).toHaveCount(8);
});

test('a sixth category opens the Paywall, and deleting one frees its place', async ({ page }) => {
  await openLibrary(page);
  await button(page, 'Manage types & categories').click();
  await tab(page, 'Categories').click();
  for (const name of ['Base', 'Build', 'Peak', 'Taper', 'Travel']) {
    await button(page, 'New category').click();
    await field(page, 'Name').fill(name);
    await button(page, 'Save').click();
  }
  await button(page, 'New category').click();
  await expect(page.getByRole('dialog', { name: /PRO/ })).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Delete Travel').click();
  await expect(page.getByText('Deleted Travel')).toBeVisible();
  await button(page, 'New category').click();
  await expect(page.getByRole('dialog', { name: 'New category' })).toBeVisible();
});

test('the library’s screens and sheets are accessible @a11y', async ({ page }) => {
  await openLibrary(page);
  const steps = [
    button(page, 'Squat'),
    button(page, /Units, rest and notes/),
    button(page, 'Close'),
    button(page, 'Duplicate'),
    button(page, 'Close'),
    button(page, 'Back'),
    tab(page, 'Workout templates'),
    button(page, 'Full Body Supersets'),
    button(page, 'Close'),
    button(page, 'Manage types & categories'),
    button(page, 'New type'),
  ];
  for (const control of steps) {
    await control.click();
    await expectAccessible(page);
  }
});

test('the pickers and their filters are accessible @a11y', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add workout on Friday').click();
  const steps = [
    button(page, 'Use a template'),
    button(page, 'Close'),
    button(page, 'Add exercise'),
    page.getByRole('checkbox', { name: 'Pick several' }),
    button(page, 'Filter by type: All types'),
    radio(page, 'Yoga'),
    button(page, 'New exercise'),
    button(page, 'Equipment, muscle and more'),
  ];
  for (const control of steps) {
    await control.click();
    await expectAccessible(page);
  }
});
