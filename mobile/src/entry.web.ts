import './lib/polyfills';
import { endHistory } from './lib/browser/ended-history';
import './lib/browser/history-moves';
import 'expo-router/entry';
import './chunk-loading';
// Named here, these are part of the first script, and Sign-in needs no other.
import './app/_layout';
import './app/auth/done';
import './app/sign-in';
import { onSignOut } from './stores/session';

onSignOut(endHistory);
