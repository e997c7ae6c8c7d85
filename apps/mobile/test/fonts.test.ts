import { openSync } from 'fontkit';
import { describe, expect, test } from 'vitest';
import { FONT_NAMES } from '../../shared/constants/theme.constants';
import { resolvePath } from './projectFiles';

// Android finds a font by its file name and iOS by its PostScript name.
describe.each(Object.values(FONT_NAMES))('%s.ttf', fontName => {
  const font = openSync(resolvePath('assets/fonts', `${fontName}.ttf`));

  test('has the PostScript name of its file', () => {
    expect(font.postscriptName).toBe(fontName);
  });

  test('has tabular figures', () => {
    expect(font.availableFeatures).toContain('tnum');
  });
});
