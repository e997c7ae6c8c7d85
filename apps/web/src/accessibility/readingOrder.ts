import { groupBy } from '@boothwalk/shared/domain';

/**
 * A recycling list positions its rows without reordering their elements, but the Tab key and
 * screen readers follow the elements. This sorts them as they are shown.
 */
export function sortListCells(): void {
  const allCells = [
    ...document.querySelectorAll<HTMLElement>('[data-testid=list-cell]'),
  ];
  for (const cells of groupBy(allCells, cell => cell.parentElement).values()) {
    const sorted = [...cells].sort(
      (left, right) => parseFloat(left.style.top) - parseFloat(right.style.top),
    );
    if (sorted.some((cell, index) => cell !== cells[index])) {
      // Moving an element would take its focus or cancel its press, so the others move around it.
      const anchorIndex = Math.max(
        0,
        sorted.findIndex(cell => cell.matches(':focus-within, :active')),
      );
      sorted[anchorIndex]?.before(...sorted.slice(0, anchorIndex));
      sorted[anchorIndex]?.after(...sorted.slice(anchorIndex + 1));
    }
  }
}
