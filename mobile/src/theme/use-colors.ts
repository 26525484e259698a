import { createContext, use } from 'react';
import { palettes, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = () => use(SchemeContext);

/** The theme's colours, for what a class cannot reach: icons, SVG and animated styles. */
export const useColors = () => palettes[useScheme()];
