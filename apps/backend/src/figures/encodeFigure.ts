import sharp from 'sharp';

export const FIGURE_MIME = 'image/webp';

/** Four phone widths, which keeps a chart's small print legible at full zoom. */
const MAX_WIDTH = 1600;
/** Older Android phones draw nothing taller than 4,096. */
const MAX_HEIGHT = 4000;
/** A small drawing, such as a symbol in a sentence, gains nothing from more. */
const MAX_VECTOR_SCALE = 4;
/** Equations and line art fit in this without loss, and are spared the slow lossy encoding. */
const SMALL_ENOUGH_BYTES = 40_000;
const MAX_INPUT_PIXELS = 100_000_000;
const MAX_RENDER_SECONDS = 30;
/** A lossy format leaves white a little short of 255. */
const WHITE = 250;
const FORMATS = ['png', 'jpeg', 'gif', 'webp', 'tiff', 'svg'];

export interface EncodedFigure {
  bytes: Uint8Array;
  width: number;
  height: number;
}

async function toPixels(original: Uint8Array) {
  // Given bytes and no path, the SVG renderer has no base from which to load other files.
  const image = sharp(original, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true });
  const { format, width } = await image.metadata();
  if (!FORMATS.includes(format)) throw new Error(`unexpected format ${format}`);
  const isVector = format === 'svg';
  const pixels = await image
    .timeout({ seconds: MAX_RENDER_SECONDS })
    .resize({
      width: isVector ? Math.min(MAX_WIDTH, width * MAX_VECTOR_SCALE) : MAX_WIDTH,
      height: MAX_HEIGHT,
      fit: 'inside',
      withoutEnlargement: !isVector,
    })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  // A few of the FAA's images are blank, and a placeholder says more than a white box.
  if (pixels.data.every((level) => level >= WHITE)) throw new Error('it draws nothing');
  return pixels;
}

/** Re-encodes a publisher's image for a phone. Throws if the bytes are not a whole image. */
export async function encodeFigure(original: Uint8Array): Promise<EncodedFigure> {
  const { data, info } = await toPixels(original);
  const { width, height, channels } = info;
  const pixels = () => sharp(data, { raw: { width, height, channels } });
  const lossless = await pixels().webp({ lossless: true, effort: 1 }).toBuffer();
  if (lossless.length <= SMALL_ENOUGH_BYTES) return { bytes: lossless, width, height };
  // The slow subsampling keeps thin coloured lines and lettering their true colour.
  const lossy = await pixels().webp({ quality: 70, smartSubsample: true }).toBuffer();
  return { bytes: lossless.length <= lossy.length ? lossless : lossy, width, height };
}
