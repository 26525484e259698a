import './lib/polyfills';
import 'expo-router/entry';
