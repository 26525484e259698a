import type { PropsWithChildren } from 'react';

/** A CSS transition takes nothing from the tab that is being drawn. */
export function TabSwell({ isActive, children }: PropsWithChildren<{ isActive: boolean }>) {
  return (
    <div className="tab-swell" style={{ scale: isActive ? 1.15 : 1 }}>
      {children}
    </div>
  );
}
