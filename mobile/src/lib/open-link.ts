import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { ignore } from './ignore';

/** Opens a page outside the app, which stays where it is. */
export function openLink(url: string) {
  (url.startsWith('http') ? openBrowserAsync(url) : openURL(url)).catch(ignore);
}
