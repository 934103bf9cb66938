import { expect, test } from '@playwright/test';
import { testWithApp, type BrowserDriver } from './browserDriver';
import { listAxeViolations, listLayoutProblems } from './pageAudits';
import { EMPTY_TRAVERSALS, JOURNAL_TRAVERSALS, AUDITED_JOURNALS, type AuditScreen } from './screenTraversals';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

/** With SCREENSHOTS=1, a picture of every screen is also saved under test-results. */
function createScreenAuditor({ page }: BrowserDriver): AuditScreen {
  let screenCount = 0;
  return async (screenName) => {
    // Polled, because a sheet needs a few frames to measure itself and move on screen.
    await expect.poll(() => listLayoutProblems(page), screenName).toEqual([]);
    expect.soft(await listAxeViolations(page), screenName).toEqual([]);
    screenCount += 1;
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: test.info().outputPath(`${String(screenCount).padStart(2, '0')}.png`) });
  };
}

// Dark mode must change nothing, and reduced motion lets each screen be measured at rest.
test.use({ colorScheme: 'dark', contextOptions: { reducedMotion: 'reduce' } });

for (const viewport of VIEWPORTS) {
  test.describe(`at ${viewport.width} points`, () => {
    test.use({ viewport });

    for (const [journalName, journal] of Object.entries(AUDITED_JOURNALS)) {
      for (const [traversalName, runTraversal] of Object.entries(JOURNAL_TRAVERSALS)) {
        testWithApp(`${journalName} ${traversalName} screens`, async (app) => {
          await app.launch({ journal });
          await runTraversal(app, createScreenAuditor(app));
        });
      }
    }

    for (const [traversalName, runTraversal] of Object.entries(EMPTY_TRAVERSALS)) {
      testWithApp(`empty ${traversalName} screens`, (app) => runTraversal(app, createScreenAuditor(app)));
    }
  });
}
