// Mapbox's module is for phones only.
export { DrawnMap as MapEngine } from './drawn/drawn-map';
