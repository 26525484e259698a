import { create } from 'zustand';
import { CRAMPED_WIDTH } from './text-scale';

// A browser reports no font scale, and no event when it changes. This element is as wide as the
// room that there is to spare, so it follows both the window and the reader's font size.
const spareRoom = document.body.appendChild(document.createElement('div'));
spareRoom.style.cssText = `position: fixed; width: calc(100vw - ${CRAMPED_WIDTH / 16}rem)`;

const isCramped = () => spareRoom.offsetWidth === 0;
const useRoom = create(isCramped);
new ResizeObserver(() => useRoom.setState(isCramped())).observe(spareRoom);

export const useCramped = () => useRoom();
