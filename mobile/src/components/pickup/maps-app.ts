import { Platform } from 'react-native';
import { appleMapsLink, geoLink } from './maps-links';

export const mapsLink: typeof appleMapsLink = Platform.OS === 'ios' ? appleMapsLink : geoLink;
