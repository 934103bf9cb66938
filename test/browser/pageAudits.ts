import type { Page } from '@playwright/test';
import axe from 'axe-core';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function listAxeViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly, resultTypes: ['violations'] }),
    WCAG_TAGS,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
}

/** Lists targets under 44 points, text and controls that overflow an ancestor, and sheets that are too short. */
export function listLayoutProblems(page: Page) {
  return page.evaluate(() => {
    function listExposed(selector) {
      return [...document.querySelectorAll(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
      );
    }

    function isOverflowing(element) {
      const { left, right } = element.getBoundingClientRect();
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (getComputedStyle(parent).overflowX === 'auto') return false;
        const bounds = parent.getBoundingClientRect();
        if (bounds.width > 0 && (left < bounds.left - 1 || right > bounds.right + 1)) return true;
      }
      return false;
    }

    // A sheet grows with its content, and may scroll only once it reaches the top of the screen.
    function isSheetTooShort(element) {
      if (getComputedStyle(element).overflowY !== 'auto') return false;
      const { top } = element.getBoundingClientRect();
      return top > 32 && top + element.scrollHeight > window.innerHeight + 1;
    }

    const getName = (element) => element.ariaLabel ?? element.textContent;
    const controls = listExposed(
      'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    );
    return [
      ...listExposed('[role=dialog] div')
        .filter(isSheetTooShort)
        .map((element) => `Sheet too short: ${getName(element)}`),
      ...controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => `Small target: ${getName(control)}`),
      ...[...controls, ...listExposed('[dir=auto]')]
        .filter(isOverflowing)
        .map((element) => `Overflows: ${getName(element)}`),
    ];
  });
}
