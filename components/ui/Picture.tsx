import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';

interface PictureProps {
  svg: string;
  width: number;
  height?: number;
}

/** Room for every picture of the tabs and forms. Charts, which are each drawn once, pass through. */
const KEPT_PICTURES = 96;
const recent = new Map<string, JsxAST | null>();

function parseOnce(svg: string): JsxAST | null {
  const drawing = recent.get(svg) ?? parse(svg);
  recent.delete(svg);
  recent.set(svg, drawing);
  if (recent.size > KEPT_PICTURES) recent.delete(recent.keys().next().value!);
  return drawing;
}

/** Draws an SVG from `art/` or `charts/`. The text or control beside it speaks for it. */
export const Picture = memo(function Picture({
  svg,
  width,
  height = width,
}: PictureProps): ReactElement {
  const override = { width, height, 'aria-hidden': true, style: styles.picture };
  return <SvgAst ast={parseOnce(svg)} override={override} />;
});

const styles = StyleSheet.create({ picture: { pointerEvents: 'none', flexShrink: 0 } });
