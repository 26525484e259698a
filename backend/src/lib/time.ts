export { DAY, HOUR, MINUTE, SECOND } from '@home-delivery/core';

export const later = (from: Date, milliseconds: number) => new Date(from.getTime() + milliseconds);
