/** "2 items · $8.50 · Today", without the facts that don't apply. */
export const joinFacts = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');
