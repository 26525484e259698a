/** On a phone, the modal itself handles the back key. */
export const useBrowserBack = (_isActive: boolean, _onBack: () => void): void => undefined;
