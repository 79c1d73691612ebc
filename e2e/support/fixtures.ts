import { test as base, expect } from '@playwright/test';
import { serve } from '../../scripts/serve.mjs';
import { AppPage } from '../pages/AppPage';

export { expect };
export { anItem, aPerson } from '../../src/testing/records';

export const test = base.extend<{ app: AppPage }, { build: string; origin: string }>({
  build: ['dist-test', { scope: 'worker', option: true }],

  origin: [
    async ({ build }, provide) => {
      const server = await serve(build);
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, origin }, provide) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await provide(new AppPage(page, origin));
    expect(crashes).toEqual([]);
  },
});
