import sharp from 'sharp';

const SAMPLE_SIZE = 48;
/** Distance from white below which a border pixel is JPEG noise. */
const TRIM_THRESHOLD = 40;

/** Removes the white border, which differs between an official picture and its drawing. */
export function trimPicture(picture: Uint8Array): Promise<Buffer> {
  return sharp(picture).trim({ background: 'white', threshold: TRIM_THRESHOLD }).png().toBuffer();
}

function samplePixels(picture: Buffer): Promise<Buffer> {
  return sharp(picture)
    .resize(SAMPLE_SIZE, SAMPLE_SIZE, { fit: 'fill' })
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer();
}

/** Returns the mean absolute channel difference of two pictures, from 0 (equal) to 100. */
export async function measureDifference(first: Buffer, second: Buffer): Promise<number> {
  const [firstPixels, secondPixels] = await Promise.all([samplePixels(first), samplePixels(second)]);
  const total = firstPixels.reduce(
    (sum, value, index) => sum + Math.abs(value - secondPixels.readUInt8(index)),
    0,
  );
  return (100 * total) / (255 * firstPixels.length);
}
