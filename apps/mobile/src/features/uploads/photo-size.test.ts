import { expect, it } from 'vitest';

import { getUploadWidth } from './photo-size';

it('scales a 12-megapixel photo to 5 megapixels', () => {
  expect(getUploadWidth(4032, 3024)).toBe(2581);
});

it('keeps a long, narrow receipt at its size', () => {
  expect(getUploadWidth(900, 5000)).toBe(900);
});
