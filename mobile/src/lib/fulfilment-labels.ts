import type { Fulfilment } from '@home-delivery/core';

export const FULFILMENT_LABELS: Record<Fulfilment, string> = {
  standard: 'Standard',
  express: 'Express',
  takeaway: 'Takeaway',
};
