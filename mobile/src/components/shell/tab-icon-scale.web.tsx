import type { PropsWithChildren } from 'react';

/** A CSS transition takes nothing from the tab that is being drawn. */
export function TabIconScale({ isActive, children }: PropsWithChildren<{ isActive: boolean }>) {
  return (
    <div className="tab-icon-scale" style={{ scale: isActive ? 1.15 : 1 }}>
      {children}
    </div>
  );
}
