import type { Dependencies } from '../../lib/dependencies';

/** Throws if the database does not answer. */
export async function checkDatabase({ db }: Dependencies) {
  await db.read.fact.findFirst();
}
