import { use, useId, useLayoutEffect } from 'react';
import type { SheetProps } from './SheetFrame';
import { ShowSheetContext } from './SheetHost';

/**
 * A bottom sheet, open for as long as it is rendered. The nearest `SheetHost` draws it, so its
 * children see the store and the theme, but no context of the screen that opened it.
 */
export function Sheet(props: SheetProps): null {
  const id = useId();
  const { show, hide } = use(ShowSheetContext)!;
  useLayoutEffect(() => show(id, props), [show, id, props]);
  useLayoutEffect(() => () => hide(id), [hide, id]);
  return null;
}
