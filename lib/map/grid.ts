import type { Point } from './viewport';

export type Grid = ReturnType<typeof createGrid>;

/** Cuts the world into square cells, numbered row by row, that are at least `cellWidth` points wide. */
export function createGrid(worldWidth: number, cellWidth: number) {
  const across = Math.max(1, Math.floor(worldWidth / cellWidth));
  const rowAt = (y: number) => (y <= 0 ? 0 : y >= 1 ? across - 1 : (y * across) | 0);

  /** Each once. The columns may run on across 180°. */
  function cellsBetween(left: number, right: number, top: number, bottom: number): number[] {
    const cells = [];
    for (let row = top < 0 ? 0 : top; row <= bottom && row < across; row++) {
      for (let column = left; column <= right && column < left + across; column++) {
        cells.push(row * across + (((column % across) + across) % across));
      }
    }
    return cells;
  }

  /** The cells that a box around a point touches. Its half sides are shares of the world. */
  const cellsAround = ({ x, y }: Point, halfWidth: number, halfHeight: number) =>
    cellsBetween(
      Math.floor((x - halfWidth) * across),
      Math.floor((x + halfWidth) * across),
      rowAt(y - halfHeight),
      rowAt(y + halfHeight),
    );

  /** A cell and those that touch it. */
  function neighbourhood(cell: number): number[] {
    const column = cell % across;
    const row = (cell - column) / across;
    return cellsBetween(column - 1, column + 1, row - 1, row + 1);
  }

  const cellAt = ({ x, y }: Point) => rowAt(y) * across + (((x % 1) * across) | 0);

  return { worldWidth, across, rowAt, cellAt, cellsAround, neighbourhood };
}
