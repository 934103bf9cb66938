import { expect, test } from '@playwright/test';
import { testWithApp, type BrowserDriver } from './browserDriver';
import { listAxeViolations, listLayoutProblems } from './pageAudits';
import { EMPTY_TOURS, JOURNAL_TOURS, TOUR_JOURNALS, type Inspect } from './screenTours';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

/** With SCREENSHOTS=1, a picture of every stop is also saved under test-results. */
function createInspector({ page }: BrowserDriver): Inspect {
  let stopCount = 0;
  return async (stopName) => {
    // Polled, because a sheet needs a few frames to measure itself and move on screen.
    await expect.poll(() => listLayoutProblems(page), stopName).toEqual([]);
    expect.soft(await listAxeViolations(page), stopName).toEqual([]);
    stopCount += 1;
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: test.info().outputPath(`${String(stopCount).padStart(2, '0')}.png`) });
  };
}

// Dark mode must change nothing, and reduced motion lets each stop be measured at rest.
test.use({ colorScheme: 'dark', contextOptions: { reducedMotion: 'reduce' } });

for (const viewport of VIEWPORTS) {
  test.describe(`at ${viewport.width} points`, () => {
    test.use({ viewport });

    for (const [journalName, journal] of Object.entries(TOUR_JOURNALS)) {
      for (const [tourName, runTour] of Object.entries(JOURNAL_TOURS)) {
        testWithApp(`${journalName} ${tourName} screens`, async (app) => {
          await app.launch({ journal });
          await runTour(app, createInspector(app));
        });
      }
    }

    for (const [tourName, runTour] of Object.entries(EMPTY_TOURS)) {
      testWithApp(`empty ${tourName} screens`, (app) => runTour(app, createInspector(app)));
    }
  });
}
