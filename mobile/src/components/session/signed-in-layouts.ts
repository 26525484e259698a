// A phone's bundle holds every page.
export const loadSignedInLayouts = (): Promise<unknown> => Promise.resolve();

export function loadPagesAhead() {}
