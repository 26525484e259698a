import type { PropsWithChildren } from 'react';
import { staggerMs } from './stagger';

/** A CSS animation stays smooth while the page's script is busy. */
export function FadeUp({ index = 0, children }: PropsWithChildren<{ index?: number }>) {
  return (
    <div className="fade-up" style={{ animationDelay: `${staggerMs(index)}ms` }}>
      {children}
    </div>
  );
}
