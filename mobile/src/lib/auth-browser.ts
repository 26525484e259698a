import { APP_SCHEME, SIGN_IN_RETURN_PATH } from '@home-delivery/core';
import * as Device from 'expo-device';
import { openAuthSessionAsync } from 'expo-web-browser';

export const authBrowser = {
  returnUrl: () => `${APP_SCHEME}://${SIGN_IN_RETURN_PATH}`,

  /** Resolves with the link that the browser came back on, or null if the customer backed out. */
  async open(url: string) {
    const result = await openAuthSessionAsync(url, authBrowser.returnUrl());
    return result.type === 'success' ? result.url : null;
  },

  /** In a popup, gives its link to the window that opened it, and says that it did. */
  handOverToOpener: () => false,

  /** What the list of signed-in devices calls this one. */
  deviceName() {
    const model = Device.modelName ?? 'Phone';
    // Android gives the name that its owner chose. iOS gives only "iPhone".
    const given = Device.deviceName;
    return given && !model.includes(given) ? `${given} (${model})` : model;
  },
};
