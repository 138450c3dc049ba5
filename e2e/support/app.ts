import { test as base, expect } from '@playwright/test';

import { WALLET } from '../../constants/strings/wallet';

/** Playwright's test, failing on any error that the page leaves uncaught. */
export const test = base.extend({
  async page({ page }, run) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await run(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

export const button = (page, name) => page.getByRole('button', { name });
export const field = (page, name) => page.getByRole('textbox', { name });

/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const expectBalance = (page, balance) =>
  expect(button(page, WALLET.badge(balance))).toBeVisible();
