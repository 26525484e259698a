import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { ignore } from './ignore';

/** Opens a page outside the app, which stays where it is. */
export function openLink(url: string) {
  if (Platform.OS === 'web') window.open(url, '_blank', 'noopener');
  else (url.startsWith('http') ? openBrowserAsync(url) : openURL(url)).catch(ignore);
}
