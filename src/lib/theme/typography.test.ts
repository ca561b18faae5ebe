import { getTextStyle } from './typography';

// In em, from the font file: its ascent plus descent, its descent, and the depth of a final ي.
const CONTENT_HEIGHT = 1.5;
const DESCENT = 0.415;
const DEEPEST_LETTER = 0.455;

test.each([
  'display',
  'title',
  'heading',
  'label',
  'body',
  'compact',
  'secondary',
  'caption',
  'tab',
] as const)('an Arabic %s line has room for the dots below its letters', (variant) => {
  const { fontSize = 1, lineHeight = 0 } = getTextStyle(variant, 'arabic');

  const roomBelowBaseline = DESCENT + (lineHeight / fontSize - CONTENT_HEIGHT) / 2;

  expect(roomBelowBaseline).toBeGreaterThan(DEEPEST_LETTER);
});
