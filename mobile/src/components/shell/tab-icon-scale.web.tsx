import type { PropsWithChildren } from 'react';

/** A CSS transition needs no script, which is busy drawing the new tab. */
export function TabIconScale({ isActive, children }: PropsWithChildren<{ isActive: boolean }>) {
  return (
    <div className="tab-icon-scale" style={{ scale: isActive ? 1.15 : 1 }}>
      {children}
    </div>
  );
}
