import { SIGN_IN_RETURN_PATH } from '@home-delivery/core';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import type { authBrowser as phoneBrowser } from './auth-browser';

// The order matters: a user agent also names browsers and systems that come later in these lists.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Mac: /Mac/,
  Windows: /Windows/,
  Linux: /Linux|X11/,
};

const firstMatch = (names: Record<string, RegExp>) =>
  Object.entries(names).find(([, pattern]) => pattern.test(navigator.userAgent))?.[0];

export const authBrowser: typeof phoneBrowser = {
  returnUrl: () => `${window.location.origin}/${SIGN_IN_RETURN_PATH}`,

  async open(url) {
    try {
      const result = await openAuthSessionAsync(url, authBrowser.returnUrl());
      return result.type === 'success' ? result.url : null;
    } catch {
      // Popups are blocked, so this tab goes to the provider, and the return page signs in.
      window.location.assign(url);
      return null;
    }
  },

  handOverToOpener: () => window.opener !== null && maybeCompleteAuthSession().type === 'success',

  deviceName: () =>
    [firstMatch(BROWSERS) ?? 'Browser', firstMatch(SYSTEMS)].filter(Boolean).join(' on '),
};
