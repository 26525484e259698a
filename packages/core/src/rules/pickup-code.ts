/** Without 0, O, 1, I and L, which look alike. */
export const PICKUP_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const PICKUP_CODE_LENGTH = 6;

export const pickupQrText = (orderId: string, code: string) => `${orderId}:${code}`;

/** The code in what a store typed, in any case and spacing, or scanned from this order's pass. */
export const readPickupCode = (entered: string, orderId: string) =>
  entered.replace(pickupQrText(orderId, ''), '').replace(/[\s-]/g, '').toUpperCase();
