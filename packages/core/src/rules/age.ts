/**
 * Whole years between two `YYYY-MM-DD` dates. Comparing month and day as text makes someone born
 * on 29 February a year older on 1 March in other years, where date libraries say 28 February.
 */
function ageOn(today: string, dateOfBirth: string): number {
  const years = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  return today.slice(5) >= dateOfBirth.slice(5) ? years : years - 1;
}

export const isOfAge = (today: string, dateOfBirth: string | null, minimumAge: number) =>
  dateOfBirth !== null && ageOn(today, dateOfBirth) >= minimumAge;

/** What a customer who is too young is told, given the refused products. */
export const underAgeText = (refusals: readonly { notAlcohol?: boolean }[]) =>
  refusals.every(({ notAlcohol }) => notAlcohol)
    ? 'You must be of legal age to order age-restricted items'
    : 'You must be of legal age to order alcohol';
