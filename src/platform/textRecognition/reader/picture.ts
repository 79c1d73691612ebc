import { removeGround } from './ground';

/** Past this, more pixels only cost time. Smaller pictures are enlarged towards it, by up to half again. */
const LONGEST_SIDE = 2000;
const MOST_ENLARGEMENT = 1.5;

/** Any picture that the browser can show, upright and as dark ink on white, as a PGM file. */
export async function greyPicture(file: Blob): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(MOST_ENLARGEMENT, LONGEST_SIDE / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale)];
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('There is no canvas to draw the picture on.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);

  const { data } = context.getImageData(0, 0, width, height);
  const header = new TextEncoder().encode(`P5 ${width} ${height} 255\n`);
  const pgm = new Uint8Array(header.length + width * height);
  pgm.set(header);
  const grey = pgm.subarray(header.length);
  for (let pixel = 0; pixel < grey.length; pixel++) {
    grey[pixel] = 0.3 * (data[pixel * 4] ?? 0) + 0.59 * (data[pixel * 4 + 1] ?? 0) + 0.11 * (data[pixel * 4 + 2] ?? 0);
  }
  removeGround(grey, width, height);
  return pgm;
}
