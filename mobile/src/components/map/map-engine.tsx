import { NativeModules } from 'react-native';
import { useConfig } from '@/services/config';
import { DrawnMap } from './drawn/drawn-map';
import type * as Mapbox from './mapbox-map';
import type { EngineProps } from './shared/types';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws as it loads in a build without its native part, such as Expo Go
const loadMapbox = () => require('./mapbox-map') as typeof Mapbox;

/** Mapbox where the build has it and the server gives a token, and otherwise our own drawing. */
export function MapEngine(props: EngineProps) {
  const { mapboxToken } = useConfig();
  if (!mapboxToken || !NativeModules.RNMBXModule) return <DrawnMap {...props} />;
  const mapbox = loadMapbox();
  return <mapbox.MapboxMap token={mapboxToken} {...props} />;
}
