export interface Card {
  id: string;
  label: string;
  /** What charging it leads to. */
  outcome: 'paid' | 'failed' | 'action_required';
  /** Its charges and refunds answer `processing` at first. */
  isSlow?: boolean;
  refundsFail?: boolean;
}

export const NEW_CARD = 'new-card';

/** What a customer has after paying once with a new card. */
export const SAVED_CARD: Card = { id: 'test-saved', label: 'Test card you saved', outcome: 'paid' };

/** The methods that every customer has. */
export const CARDS: Card[] = [
  { id: 'test-ok', label: 'Test card that pays', outcome: 'paid' },
  { id: 'test-declined', label: 'Test card that is declined', outcome: 'failed' },
  { id: 'test-confirm', label: 'Test card that asks you to confirm', outcome: 'action_required' },
  { id: 'test-slow', label: 'Test card that is slow to settle', outcome: 'paid', isSlow: true },
  {
    id: 'test-no-refund',
    label: 'Test card whose refunds fail',
    outcome: 'paid',
    isSlow: true,
    refundsFail: true,
  },
  { id: NEW_CARD, label: 'New card', outcome: 'action_required' },
];
