import axe from 'axe-core';

// These functions run in the page, so they use no import and no syntax that needs a Babel helper.

/** Returns axe's serious and critical violations. */
export async function findAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/** Returns the controls below 44 points. A calendar cell may be narrower on a small phone. */
export function findSmallTouchTargets(page) {
  return page
    .locator(
      '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], input, textarea',
    )
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => {
          const minWidth = control.closest('[data-testid=calendar-week]') ? 0 : 44;
          return control.offsetHeight < 44 || control.offsetWidth < minWidth;
        })
        .map(
          (control) =>
            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`,
        ),
    );
}

/** Returns the texts that extend sideways beyond an ancestor. */
export function findOverflowingTexts(page) {
  return page
    .locator('#root [dir]')
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter((text) => {
          const box = text.getBoundingClientRect();
          for (let ancestor = text.parentElement; ancestor; ancestor = ancestor.parentElement) {
            const bounds = ancestor.getBoundingClientRect();
            if (bounds.width > 0 && (box.left < bounds.left - 1 || box.right > bounds.right + 1)) {
              return true;
            }
          }
          return false;
        })
        .map((text) => text.textContent),
    );
}
