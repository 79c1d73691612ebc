/** In pixels. The ground is judged once for each square of this size. */
const CELL = 6;
/** In cells. Within this reach, ground outweighs ink. */
const REACH = 7;
/** In cells. A median rounds corners off by up to this much. */
const EDGE = 3;
/** In grey levels. A smaller difference from the ground is grain. */
const GRAIN = 20;

function groundOf(grey: Uint8Array, width: number, columns: number, rows: number): Uint8Array {
  const ground = new Uint8Array(columns * rows);
  const counts = new Uint16Array(256);
  for (let row = 0; row < rows; row++) {
    const [top, bottom] = [Math.max(0, row - REACH), Math.min(rows - 1, row + REACH)];
    let total = 0;
    const tally = (column: number, step: number): void => {
      if (column < 0 || column >= columns) return;
      for (let y = top; y <= bottom; y++, total += step) {
        const level = grey[(y * width + column) * CELL] ?? 0;
        counts[level] = (counts[level] ?? 0) + step;
      }
    };
    counts.fill(0);
    for (let column = -REACH; column < columns; column++) {
      tally(column + REACH, 1);
      tally(column - REACH - 1, -1);
      let median = -1;
      for (let below = 0; below * 2 < total;) below += counts[++median] ?? 0;
      if (column >= 0) ground[row * columns + column] = median;
    }
  }
  return ground;
}

/**
 * Turns text of any shade on any ground into dark on white, in place. Tesseract uses one threshold for a whole
 * picture, which shadows, chat bubbles and dark themes defeat. The ground is the median grey nearby.
 */
export function removeGround(grey: Uint8Array, width: number, height: number): void {
  const [columns, rows] = [Math.ceil(width / CELL), Math.ceil(height / CELL)];
  const ground = groundOf(grey, width, columns, rows);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      // Where two grounds meet, both count, so that an edge is not taken for ink.
      let darkest = 255;
      let lightest = 0;
      for (let y = Math.max(0, row - EDGE); y <= Math.min(rows - 1, row + EDGE); y++) {
        for (let x = Math.max(0, column - EDGE); x <= Math.min(columns - 1, column + EDGE); x++) {
          darkest = Math.min(darkest, ground[y * columns + x] ?? 0);
          lightest = Math.max(lightest, ground[y * columns + x] ?? 0);
        }
      }
      for (let y = row * CELL; y < Math.min(height, (row + 1) * CELL); y++) {
        for (let x = column * CELL; x < Math.min(width, (column + 1) * CELL); x++) {
          const level = grey[y * width + x] ?? 0;
          grey[y * width + x] = 255 - Math.max(0, darkest - level - GRAIN, level - lightest - GRAIN);
        }
      }
    }
  }
}
