// Apart from the flows, since the benchmark uses these too and must not load the test runner.
import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const doneBox = (page: Page, set: number) => page.getByRole('checkbox', { name: `Set ${set} done` });
