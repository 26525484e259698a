import { useState } from 'react';
import type { NavigatorViewProps } from './navigator-view';

/**
 * A navigator's pages, each over the last. The navigator's own view takes a covered page out of
 * the layout. A list there then measures its rows as nothing, and draws and fetches all of them,
 * and the way back has to lay the whole page out again.
 */
export function NavigatorView({ state, descriptors }: NavigatorViewProps) {
  const front = state.routes[state.index];
  const [opened, setOpened] = useState<string[]>([]);
  const isTabs = state.type === 'tab';
  if (isTabs && front && !opened.includes(front.name)) setOpened([...opened, front.name]);
  const pages = isTabs ? state.routes.filter(({ name }) => opened.includes(name)) : state.routes;

  return (
    <div className="navigator">
      {pages.map((page) => (
        <div
          key={page.key}
          className={page === front ? 'navigator-page' : 'navigator-page navigator-page-covered'}
          aria-hidden={page !== front || undefined}
        >
          {descriptors[page.key]?.render()}
        </div>
      ))}
    </div>
  );
}
