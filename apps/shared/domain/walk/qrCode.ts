import { encode } from 'uqr';

/** Longer text gives modules too small for a camera to read from a phone's screen. */
const MAX_TEXT_LENGTH = 1000;
const QUIET_ZONE_MODULES = 4;

export interface QrCode {
  /** The width in modules, with the quiet zone. */
  size: number;
  /** SVG path data of the dark modules. */
  path: string;
}

/** Null when `text` is too long. */
export function createQrCode(text: string): QrCode | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const { size, data } = encode(text, {
    ecc: 'L',
    boostEcc: true,
    border: QUIET_ZONE_MODULES,
  });
  const path = data
    .flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    )
    .join('');
  return { size, path };
}
