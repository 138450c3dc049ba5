import { expect } from '../support/app';
import { seedLedger } from '../support/seed';

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();

export const scenes = {
  async entries(page) {
    await seedLedger(page, [
      { type: 'spend', action: 'scan', amount: 2, createdAt: daysAgo(3) },
      { type: 'spend', action: 'morph', amount: 1, createdAt: daysAgo(1) },
      { type: 'purchase', amount: 37, paymentRef: 'apple:2000000512345678' },
      { type: 'spend', action: 'generate', amount: 1 },
      { type: 'spend', action: 'render', amount: 1 },
    ]);
    await page.goto('/ledger');
    await expect(page.getByTestId('ledger-entry').first()).toBeVisible();
  },
};
