import { LANGUAGES } from '../src/domain/records/types';
import { createTelegram } from '../src/testing/outsideServices';
import { test } from './support/network';
import { busyUser, buttonFor, SCENES } from './support/scenes';

for (const language of LANGUAGES) {
  for (const [area, scenes] of Object.entries(SCENES)) {
    test(`${area} fit a small phone at twice the text size (${language})`, async ({ app, server }) => {
      server.answer = createTelegram().answer;
      await app.startCramped(busyUser(language));
      for (const [name, { path, reach, action }] of Object.entries(scenes)) {
        await test.step(name, async () => {
          if (path) await app.open(path);
          await reach?.(app);
          await app.expectFits(buttonFor(app, action));
        });
      }
    });
  }
}
