import type { Provider } from '@home-delivery/core';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '@/theme/use-colors';

export const PROVIDER_NAMES: Record<Provider, string> = {
  google: 'Google',
  facebook: 'Facebook',
  apple: 'Apple',
};

// The colours are the providers' own, and the same in both themes.
const GOOGLE_STROKES = {
  '#EA4335': 'M18.2 5.4A9 9 0 0 0 3.9 8',
  '#FBBC05': 'M3.9 8a9 9 0 0 0 0 8',
  '#34A853': 'M3.9 16a9 9 0 0 0 14 2.8',
  '#4285F4': 'M17.9 18.8A9 9 0 0 0 21 12.2h-9',
};
const FACEBOOK_LETTER =
  'M10.2 23v-7.8H7.4V12h2.8V9.6c0-2.8 1.6-4.3 4.1-4.3l2.5.2v2.7h-1.4c-1.3 0-1.8.9-1.8 1.7V12h3l-.5 3.2h-2.5V23z';
const APPLE_OUTLINE =
  'M12.2 7.2c1 0 2.2-1 3.9-1 1.5 0 3.1.7 4.1 2.2-3.3 2-2.8 6.7.6 8.2-1 2.5-2.9 5.7-5 5.7-1.5 0-2-.9-3.6-.9s-2.2.9-3.6.9C6 22.3 3 17.3 3 13c0-4.3 2.8-6.7 5.4-6.7 1.5 0 2.8.9 3.8.9zM16.3 1c.2 2.5-1.9 5.1-4.3 4.9-.3-2.4 2-4.8 4.3-4.9z';

export function ProviderLogo({ provider }: { provider: Provider }) {
  const { ink, white } = useColors();
  return (
    <Svg width={22} height={22} viewBox="0 0 24 24">
      {provider === 'google' &&
        Object.entries(GOOGLE_STROKES).map(([color, stroke]) => (
          <Path key={color} d={stroke} stroke={color} strokeWidth={4} fill="none" />
        ))}
      {provider === 'facebook' && (
        <>
          <Circle cx={12} cy={12} r={11} fill="#1877F2" />
          <Path d={FACEBOOK_LETTER} fill={white} />
        </>
      )}
      {provider === 'apple' && <Path d={APPLE_OUTLINE} fill={ink} />}
    </Svg>
  );
}
