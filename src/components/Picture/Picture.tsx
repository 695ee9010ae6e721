import { memo } from 'react';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
import drawings from '../../assets/drawings.json';
import mascot from '../../assets/mascot.json';
import pictures from '../../assets/pictures.json';
import type { Size } from '../../types/geometry';

/** SVG markup for a box of 32 by 32. */
export const PICTURES = { ...pictures, ...drawings };
export type PictureName = keyof typeof PICTURES;

const parsed = new Map<string, JsxAST | null>();

/** Draws bundled markup, which is parsed only once. */
export const Drawing = memo(function DrawingOf({
  markup,
  ...frame
}: Size & { markup: string; viewBox: string }) {
  if (!parsed.has(markup)) {
    parsed.set(markup, parse(`<svg>${markup}</svg>`));
  }
  return <SvgAst ast={parsed.get(markup) ?? null} override={frame} />;
});

export function Picture({ name, size }: { name: PictureName; size: number }) {
  return (
    <Drawing
      markup={PICTURES[name]}
      viewBox="0 0 32 32"
      width={size}
      height={size}
    />
  );
}

export type Mood = keyof typeof mascot.faces;

export function Mascot({ mood, height }: { mood: Mood; height: number }) {
  return (
    <Drawing
      markup={mascot.body + mascot.faces[mood]}
      viewBox={mascot.viewBox}
      width={height * 0.8}
      height={height}
    />
  );
}
