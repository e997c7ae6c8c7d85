import { memo, type ReactElement } from 'react';
import type { IconProps } from './Icon';

/** Font Awesome's glyphs may overflow their box by this much, above and below. */
const GLYPH_OVERFLOW = 32;
const STYLE = { flexShrink: 0 };

/** A browser draws the same glyph itself, which keeps two libraries out of the first screen's download. */
export const Icon = memo(function Icon({
  icon,
  color,
  size = 16,
}: IconProps): ReactElement {
  const [width, height, , , path] = icon.icon;
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 ${-GLYPH_OVERFLOW} ${width} ${height + 2 * GLYPH_OVERFLOW}`}
      style={STYLE}
    >
      <path d={String(path)} fill={color} />
    </svg>
  );
});
