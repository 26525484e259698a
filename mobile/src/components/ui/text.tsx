import { clsx } from 'clsx';
import { createContext, use } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorRole } from '@/theme/palette';
import { MAX_TEXT_SCALE } from '@/theme/text-scale';
import { useColors } from '@/theme/use-colors';

const WEIGHTS = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

interface Look {
  size: string;
  weight: keyof typeof WEIGHTS;
  color?: ColorRole;
}

const VARIANTS = {
  figure: { size: 'text-figure', weight: 'bold' },
  greeting: { size: 'text-greeting', weight: 'bold' },
  title: { size: 'text-title', weight: 'bold' },
  heading: { size: 'text-heading', weight: 'bold' },
  row: { size: 'text-row', weight: 'semibold' },
  item: { size: 'text-item', weight: 'semibold' },
  body: { size: 'text-body', weight: 'regular' },
  label: { size: 'text-label', weight: 'semibold' },
  secondary: { size: 'text-small', weight: 'regular', color: 'muted' },
  caption: { size: 'text-small uppercase tracking-[1px]', weight: 'semibold', color: 'muted' },
  tiny: { size: 'text-tiny', weight: 'semibold' },
} satisfies Record<string, Look>;

const IsNested = createContext(false);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorRole;
  weight?: keyof typeof WEIGHTS;
  /** Equal-width digits, for amounts and times. */
  numeric?: boolean;
  /** Makes it a heading of this level for a screen reader. */
  heading?: 1 | 2 | 3;
}

/** Text inside text keeps its parent's look, apart from what it sets itself. */
export function Text({
  variant,
  color,
  weight,
  numeric,
  heading,
  className,
  style,
  children,
  ...props
}: TextProps) {
  const colors = useColors();
  const inherits = use(IsNested) && !variant;
  const look: Partial<Look> = inherits ? {} : { color: 'ink', ...VARIANTS[variant ?? 'body'] };
  const shownColor = color ?? look.color;
  const shownWeight = weight ?? look.weight;

  return (
    <NativeText
      maxFontSizeMultiplier={inherits ? undefined : MAX_TEXT_SCALE}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      className={clsx(look.size, shownWeight && WEIGHTS[shownWeight], className)}
      // Flat, since in a browser NativeWind would keep each earlier class in a remembered array.
      style={StyleSheet.flatten([
        shownColor && { color: colors[shownColor] },
        numeric && { fontVariant: ['tabular-nums'] },
        style,
      ])}
      {...props}
    >
      {typeof children === 'string' ? children : <IsNested value>{children}</IsNested>}
    </NativeText>
  );
}
