import { palettes, textStyles } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceAlt'];
const HERO_SURFACES = ['heroStart', 'heroEnd'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: SURFACES,
  textMuted: [
    ...SURFACES,
    'primaryBackground',
    'warningBackground',
    'statusWithinBackground',
    'statusFlaggedBackground',
  ],
  primary: [...SURFACES, 'primaryBackground'],
  onPrimary: ['primary'],
  statusWithin: [...SURFACES, 'statusWithinBackground'],
  statusFlagged: [...SURFACES, 'statusFlaggedBackground'],
  warning: [...SURFACES, 'warningBackground'],
  onHero: [...HERO_SURFACES, 'heroControl'],
  onHeroMuted: HERO_SURFACES,
  onHeroWarning: HERO_SURFACES,
  onHeroInverse: ['onHero'],
  timerGreen: HERO_SURFACES,
};

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('%s palette', (_themeName, palette) => {
  it.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    '%s has AA contrast on its backgrounds',
    (textName, backgroundNames) => {
      const failingNames = backgroundNames.filter(
        (name) => getContrast(palette[textName], palette[name]) < MIN_TEXT_CONTRAST,
      );
      expect(failingNames).toEqual([]);
    },
  );

  it.each(HERO_SURFACES)('timerRed has AA contrast for large text on %s', (surfaceName) => {
    expect(getContrast(palette.timerRed, palette[surfaceName])).toBeGreaterThanOrEqual(3);
  });
});

it('has no text style under 12 points', () => {
  expect(Math.min(...Object.values(textStyles).map(({ fontSize }) => fontSize))).toBe(12);
});
