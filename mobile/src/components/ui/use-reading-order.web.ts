import { type RefObject, useLayoutEffect } from 'react';
import type { View } from 'react-native';

const indexes = new WeakMap<Element, number>();
const indexOf = (cell: Element) => indexes.get(cell) ?? 0;

function sortCells(list: Element) {
  const cells = [...list.children].sort((a, b) => indexOf(a) - indexOf(b));
  // An element that is moved loses the focus, so the others move around the one that has it.
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused >= 0 ? focused : Math.floor(cells.length / 2);
  cells.slice(fixed).reduce((above, cell) => {
    if (above.nextElementSibling !== cell) above.after(cell);
    return cell;
  });
  cells.slice(0, fixed + 1).reduceRight((below, cell) => {
    if (below.previousElementSibling !== cell) below.before(cell);
    return cell;
  });
}

/**
 * FlashList reuses a row's element for another row and only repositions it, while Tab and screen
 * readers follow the document. This keeps the elements in the order of their rows.
 */
export function useReadingOrder(cell: RefObject<View | null>, index: number) {
  useLayoutEffect(() => {
    const element = cell.current as unknown as Element;
    indexes.set(element, index);
    // By then every other row of this render has its index too.
    queueMicrotask(() => {
      if (element.parentElement) sortCells(element.parentElement);
    });
  }, [cell, index]);
}
