import './lib/polyfills';
import './lib/history-moves';
import 'expo-router/entry';
import './lib/chunk-loading';
// Named here, these are part of the first script, and Sign-in needs no other.
import './app/_layout';
import './app/auth/done';
import './app/sign-in';
