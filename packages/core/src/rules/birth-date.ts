const EARLIEST_BIRTH_DATE = '1900-01-01';

/** Why a real `YYYY-MM-DD` date can't be a birth date, or null if it can. */
export function birthDateFault(dateOfBirth: string, today: string): string | null {
  if (dateOfBirth > today) return 'That date is in the future';
  return dateOfBirth < EARLIEST_BIRTH_DATE ? 'Check the year' : null;
}
