/** Only a browser has a tab to name. */
export const useDocumentTitle = (_title: string): void => undefined;
