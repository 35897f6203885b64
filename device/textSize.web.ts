const DEFAULT_ROOT_PX = 16;

/** In rem, so that text follows the browser's font size as it follows a phone's. */
export function textLength(points: number, maxScale?: number): number {
  const rem = `${points / DEFAULT_ROOT_PX}rem`;
  return (maxScale ? `min(${rem}, ${points * maxScale}px)` : rem) as unknown as number;
}

let scale: number | undefined;

export function useTextScale(): number {
  return readScale();
}

// Reading a computed style forces a layout, so it is done once.
function readScale(): number {
  scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_PX;
  return scale;
}
