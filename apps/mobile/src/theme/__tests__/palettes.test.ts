import palettes from '../palettes.json';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [first, second].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['ground', 'surface', 'raised'];
const BOXES = ['accentSoft', 'infoSoft', 'successSoft', 'warningSoft', 'dangerSoft'];
const PAINTS = ['yellow', 'green', 'blue', 'pink', 'hit', 'currentHit', 'selection'];

describe.each(Object.entries(palettes))('the %s palette', (_name, palette) => {
  const below = (ratio, inks, grounds) =>
    inks.flatMap((ink) =>
      grounds
        .filter((ground) => contrast(palette[ink], palette[ground]) < ratio)
        .map((ground) => `${ink} on ${ground}`),
    );

  it('gives reading text and its links 7:1 on every ground and box', () => {
    expect(below(7, ['ink', 'accent'], [...GROUNDS, ...BOXES])).toEqual([]);
  });

  it('gives painted text, which is always ink, 7:1 on every highlight and mark', () => {
    expect(below(7, ['ink'], PAINTS)).toEqual([]);
  });

  it('gives all other text 4.5:1', () => {
    const tones = ['muted', 'danger', 'success', 'warning'];
    expect(below(4.5, tones, [...GROUNDS, ...BOXES])).toEqual([]);
    expect(below(4.5, ['onAccent'], ['accentFill'])).toEqual([]);
  });
});

it('names the same roles in both themes', () => {
  expect(Object.keys(palettes.light)).toEqual(Object.keys(palettes.dark));
});

it('dims figures in the dark with plain black, which shifts no hue', () => {
  expect(palettes.dark.figureVeil).toMatch(/^#000000[4-9]\w$/);
});
