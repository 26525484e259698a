/** The cards that every customer has, and what charging each one leads to. */
export const CARDS = [
  { id: 'test-ok', label: 'Test card that pays', outcome: 'paid' },
  { id: 'test-declined', label: 'Test card that is declined', outcome: 'failed' },
  { id: 'test-confirm', label: 'Test card that asks you to confirm', outcome: 'action_required' },
] as const;
