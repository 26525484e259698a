/** A phone's own navigator moves the screen reader to each new page. */
export function usePageFocus() {}
