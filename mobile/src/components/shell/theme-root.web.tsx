import { type PropsWithChildren, useLayoutEffect } from 'react';
import '@/theme/browser.css';
import { variablesOf } from '@/theme/palette';
import { useScheme } from '@/theme/use-colors';

/** The variables go on the document, because sheets are drawn outside the app's own element. */
export function ThemeRoot({ children }: PropsWithChildren) {
  const scheme = useScheme();

  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = scheme;
    for (const [name, color] of Object.entries(variablesOf(scheme))) style.setProperty(name, color);
  }, [scheme]);

  return children;
}
