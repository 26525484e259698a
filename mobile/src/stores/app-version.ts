import Constants from 'expo-constants';
import { create } from 'zustand';

export const APP_VERSION = Constants.expoConfig?.version ?? '';

const useSigns = create(() => ({ isBelowMinimum: false, hasMetUnknown: false }));

/** Whether the server asks for a later version, or has said something that only one would know. */
export const useIsOutdated = () => useSigns((signs) => signs.isBelowMinimum || signs.hasMetUnknown);

export const noteUnknownValue = () => useSigns.setState({ hasMetUnknown: true });

export function setMinimumVersion(minimum: string | null) {
  const own = APP_VERSION.split('.').map(Number);
  const gaps = minimum?.split('.').map((part, index) => Number(part) - (own[index] ?? 0));
  useSigns.setState({ isBelowMinimum: (gaps?.find((gap) => gap !== 0) ?? 0) > 0 });
}
