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

function hueOf(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
  return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
}

const GROUNDS = ['ground', 'surface', 'raised'];
const BOXES = ['accentSoft', 'infoSoft', 'successSoft', 'warningSoft', 'dangerSoft'];
const PAINTS = ['yellow', 'green', 'blue', 'pink', 'hit', 'currentHit', 'selection'];

describe.each(Object.entries(palettes))('the %s palette', (name, palette) => {
  const forReading = name === 'night' ? 4.5 : 7;
  const below = (ratio, inks, grounds) =>
    inks.flatMap((ink) =>
      grounds
        .filter((ground) => contrast(palette[ink], palette[ground]) < ratio)
        .map((ground) => `${ink} on ${ground}`),
    );

  it(`gives reading text and its links ${forReading}:1 on every ground and box`, () => {
    expect(below(forReading, ['ink', 'accent'], [...GROUNDS, ...BOXES])).toEqual([]);
  });

  it(`gives painted text, which is always ink, ${forReading}:1 on every highlight and mark`, () => {
    expect(below(forReading, ['ink'], PAINTS)).toEqual([]);
  });

  it('gives all other text 4.5:1', () => {
    const tones = ['muted', 'danger', 'success', 'warning'];
    expect(below(4.5, tones, [...GROUNDS, ...BOXES])).toEqual([]);
    expect(below(4.5, ['onAccent'], ['buttonFill'])).toEqual([]);
  });

  it('sets the four highlights at least 60° of hue apart', () => {
    const hues = PAINTS.slice(0, 4).map((color) => hueOf(palette[color]));
    const gaps = hues.map((hue, index) => (hue - hues.at(index - 1) + 360) % 360);
    expect(Math.min(...gaps)).toBeGreaterThan(60);
  });

  it('names every role', () => {
    expect(Object.keys(palette)).toEqual(Object.keys(palettes.dark));
  });
});

it('gives Night a black ground, and no fill with over 3% of the light of white', () => {
  const fills = [...GROUNDS, ...BOXES, ...PAINTS, 'buttonFill'];
  expect(palettes.night.ground).toBe('#000000');
  expect(fills.filter((role) => luminance(palettes.night[role]) > 0.03)).toEqual([]);
});

it.each(['dark', 'night'])('dims figures in %s with plain black, which shifts no hue', (name) => {
  expect(palettes[name].figureVeil).toMatch(/^#000000[4-9AB]\w$/);
});
