import { appendToGroup } from '../collections';
import { doBoxesOverlap, type Box } from './box';

const CELL_SIZE = 64;
const ROW_STRIDE = 100_000;

function listCellKeys({ x, y, width, height }: Box): number[] {
  const keys: number[] = [];
  for (
    let row = Math.floor((y - height / 2) / CELL_SIZE);
    row * CELL_SIZE <= y + height / 2;
    row += 1
  ) {
    for (
      let column = Math.floor((x - width / 2) / CELL_SIZE);
      column * CELL_SIZE <= x + width / 2;
      column += 1
    ) {
      keys.push(row * ROW_STRIDE + column);
    }
  }
  return keys;
}

/** The space that symbols and labels already take. */
export class CollisionGrid {
  private readonly cells = new Map<number, Box[]>();

  reserveBox(box: Box): void {
    listCellKeys(box).forEach(key => appendToGroup(this.cells, key, box));
  }

  /** Reserves `box` and returns true, unless it overlaps a reserved one. */
  tryReserveBox(box: Box): boolean {
    const isTaken = listCellKeys(box).some(key =>
      this.cells.get(key)?.some(other => doBoxesOverlap(box, other)),
    );
    if (!isTaken) {
      this.reserveBox(box);
    }
    return !isTaken;
  }
}
