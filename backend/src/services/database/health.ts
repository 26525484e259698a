import type { Basics } from '../../context';

/** Throws if the database does not answer. */
export async function checkDatabase({ db }: Basics) {
  await db.read.fact.findFirst();
}
