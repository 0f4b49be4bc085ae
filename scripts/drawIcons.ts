import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import palettes from '../apps/mobile/src/theme/palettes.json';
import { MOBILE, runScript } from './workspace';

const asset = (name: string) => path.join(MOBILE, 'assets', name);

/** `margin` is cut from each side of the mark, which leaves room for Android's masks. */
const ICONS = [
  { name: 'icon.png', size: 1024, margin: 160, isOpaque: true },
  { name: 'favicon.png', size: 48, margin: 208, isOpaque: true },
  { name: 'mark.png', size: 1024, margin: 0, isOpaque: false },
  { name: 'splash.png', size: 1024, margin: 0, isOpaque: false, theme: palettes.night },
];

runScript(async () => {
  const mark = readFileSync(asset('mark.svg'), 'utf8');
  for (const { name, size, margin, isOpaque, theme = palettes.dark } of ICONS) {
    const side = 1024 - 2 * margin;
    await sharp(Buffer.from(mark.replace(palettes.dark.accentFill, theme.accentFill)))
      .extract({ left: margin, top: margin, width: side, height: side })
      .resize(size)
      .flatten(isOpaque && { background: palettes.dark.surface })
      .png({ palette: true })
      .toFile(asset(name));
  }
});
