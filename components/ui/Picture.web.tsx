import { memo, type ReactElement } from 'react';
import type { PictureProps } from './Picture';

// The browser parses SVG far faster than React builds it. No picture holds the user's text.
export const Picture = memo(function Picture({
  svg,
  width,
  height = width,
}: PictureProps): ReactElement {
  return (
    <div
      aria-hidden
      style={{
        width,
        height,
        display: 'grid',
        flexShrink: 0,
        position: 'relative',
        pointerEvents: 'none',
      }}
      dangerouslySetInnerHTML={{ __html: svg }}
    />
  );
});
