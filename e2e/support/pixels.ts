import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import type { Spot } from '../pages/NotesPage';

export interface Pixels {
  width: number;
  height: number;
  /** Red, green and blue for each pixel, row by row. */
  rgb: ArrayLike<number>;
}

type Color = (red: number, green: number, blue: number) => boolean;

export const INK: Color = (red, _, blue) => red < 130 && blue - red > 45;
export const RED: Color = (red, green) => red > 200 && green < 80;

/** A page as Poppler draws it. It needs `pdftoppm`, from poppler-utils. */
export function renderPdf(file: string, page: number): Pixels {
  const ppm = execFileSync('pdftoppm', ['-cropbox', '-r', '72', '-f', `${page}`, '-l', `${page}`, file], {
    maxBuffer: 2 ** 24,
  });
  const [header, width, height] = /^P6\s(\d+) (\d+)\s255\s/.exec(ppm.toString('latin1', 0, 32))!;
  return { width: Number(width), height: Number(height), rgb: ppm.subarray(header.length) };
}

/** The editor's page as it is on screen. It is `shape` times as high as it is wide. */
export async function pageOnScreen(page: Page, shape: number): Promise<Pixels> {
  const box = (await page.getByRole('img', { name: /^Page / }).boundingBox())!;
  const width = Math.min(box.width, box.height / shape);
  const clip = {
    width,
    height: width * shape,
    x: box.x + (box.width - width) / 2,
    y: box.y + (box.height - width * shape) / 2,
  };
  return page.evaluate(
    async (png) => {
      const bitmap = await createImageBitmap(await (await fetch(`data:;base64,${png}`)).blob());
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const { data, width, height } = context.getImageData(0, 0, bitmap.width, bitmap.height);
      return { width, height, rgb: data.filter((_, index) => index % 4 < 3) };
    },
    (await page.screenshot({ clip })).toString('base64'),
  );
}

/** The corners of the box around every pixel of a colour, to the nearest twentieth of the page. */
export function extentOf(color: Color, { width, height, rgb }: Pixels): [Spot, Spot] | null {
  let [left, top, right, bottom] = [1, 1, -1, -1];
  for (let pixel = 0; pixel < width * height; pixel++) {
    if (!color(rgb[pixel * 3], rgb[pixel * 3 + 1], rgb[pixel * 3 + 2])) continue;
    const [x, y] = [Math.round(((pixel % width) / width) * 20) / 20, Math.round((pixel / width / height) * 20) / 20];
    [left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x), Math.max(bottom, y)];
  }
  return right < 0
    ? null
    : [
        [left, top],
        [right, bottom],
      ];
}
