import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { trimProducts } from '@/services/saved-catalog';
import { itemsOf, useProducts } from '@/services/stores';
import { type ProductListRow, toListRows } from './product-list';

/**
 * A store's products by section, and which section is being read. A section that is loaded is
 * scrolled to. For any other the listing starts again from there, so nothing between is fetched.
 */
export function useSections(
  storeId: string,
  list: RefObject<FlashListRef<ProductListRow> | null>,
  coveredHeight: number,
) {
  const [fromSection, setFromSection] = useState<string>();
  const [current, setCurrent] = useState<string>();
  const [jump, setJump] = useState<{ section: string }>();
  const finishedJump = useRef(jump);
  const products = useProducts(storeId, { fromSection });
  const sections = products.data?.pages[0]?.sections;
  const [knownSections, setKnownSections] = useState(sections ?? []);
  if (sections && sections !== knownSections) setKnownSections(sections);
  useEffect(() => () => trimProducts(storeId), [storeId]);

  const rows = toListRows(itemsOf(products.data), { bySection: true });
  const headings = rows.flatMap((row, index) =>
    row.type === 'heading' ? [{ ...row, index }] : [],
  );
  const headingOf = (section?: string) => headings.find((heading) => heading.section === section);

  const target = products.isPlaceholderData ? undefined : headingOf(jump?.section)?.index;
  useEffect(() => {
    if (target === undefined || finishedJump.current === jump) return;
    finishedJump.current = jump;
    void list.current?.scrollToIndex({ index: target, viewOffset: -coveredHeight });
  }, [jump, target, list, coveredHeight]);

  function goTo(section: string) {
    setCurrent(section);
    setJump({ section });
    if (!headingOf(section)) setFromSection(section === knownSections[0] ? undefined : section);
  }

  function followScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const shelves = list.current;
    if (!shelves || products.isPlaceholderData) return;
    const readingLine = contentOffset.y + coveredHeight + 24 - shelves.getFirstItemOffset();
    const isPassed = (index: number) => (shelves.getLayout(index)?.y ?? Infinity) <= readingLine;
    // The last sections can't scroll to the top, so at the end the chosen one stays selected.
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 2;
    const chosen = headingOf(current);
    if (isAtEnd && chosen && !isPassed(chosen.index)) return;
    setCurrent((headings.filter(({ index }) => isPassed(index)).at(-1) ?? headings[0])?.section);
  }

  return {
    products,
    rows,
    sections: knownSections,
    current: current ?? knownSections[0],
    /** The section before the first that is loaded, after a jump. */
    earlier: knownSections[knownSections.indexOf(fromSection ?? '') - 1],
    goTo,
    followScroll,
  };
}
