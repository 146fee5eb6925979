import { expect, test } from 'vitest';

import iconGlyphs from '../../assets/fonts/iconGlyphs.json';
import { findUsedIconGlyphs } from '../../scripts/iconGlyphs';

test('the icon font holds exactly the icons that the source names', () => {
  expect(iconGlyphs, 'The subset is stale: run `npm run fonts`').toEqual(findUsedIconGlyphs());
});
