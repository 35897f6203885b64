/** Runs in the page: controls under 44 points, and anything cut off or spilling sideways. */
export function layoutFaults() {
  const name = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const shown = [...document.querySelectorAll('body *')].filter(
    (element) => element.checkVisibility() && !element.closest('svg, [aria-hidden="true"]'),
  );
  return shown.flatMap((element) => {
    const { left, right, width, height } = element.getBoundingClientRect();
    const isControl = element.matches(
      'button, input, textarea, [role][tabindex="0"]:not([role="dialog"], [role="none"], [role="presentation"])',
    );
    const isText = element.matches('[dir="auto"]');
    // The days of a week and the stool types are seven to a line, however narrow the screen.
    const oneOfSeven = element.matches('[data-testid^="day-"], [data-testid^="quick-bristol"]');
    const tooNarrow = width < 43.9 && !(oneOfSeven && innerWidth < 320);
    if (isControl && (tooNarrow || height < 43.9)) return `small: ${name(element)}`;
    if ((isControl || isText) && (left < -0.5 || right > innerWidth + 0.5))
      return `off screen: ${name(element)}`;
    // A pin's line under the chart is meant to end in an ellipsis.
    if (element.closest('[data-testid="flag-line"]')) return [];
    if (isText && element.scrollWidth > element.clientWidth + 1) return `clipped: ${name(element)}`;
    return [];
  });
}
