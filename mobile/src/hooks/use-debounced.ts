import { useEffect, useState } from 'react';

/** Shorter than a pause between words, longer than one between quick keys. */
const TYPING_PAUSE_MS = 90;

/** The text once typing pauses. Emptying it takes effect at once. */
export function useDebounced(text: string) {
  const [settled, setSettled] = useState(text);
  if (!text && settled) setSettled('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
