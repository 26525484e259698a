/** On a phone, the modal itself hears the back key. */
export const useBrowserBack = (_isActive: boolean, _onBack: () => void): void => undefined;
