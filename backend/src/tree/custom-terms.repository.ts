import { and, eq } from 'drizzle-orm';

import { customTerms } from '../db/schema/tree.ts';
import { getCustomTermId } from '../domain/tree/person.ts';
import type { SpaceWrite } from '../sync/space-write.ts';

export async function saveCustomTerm(
  write: SpaceWrite,
  values: { userId: string; personId: string; term: string },
): Promise<void> {
  const { userId, personId, term } = values;
  await write.db
    .insert(customTerms)
    .values({ ...values, spaceId: write.space.id })
    .onConflictDoUpdate({ target: [customTerms.userId, customTerms.personId], set: { term } });
  const record = { id: getCustomTermId(userId, personId), personId, term };
  write.publishRecord('customTerm', record, { audience: [userId] });
}

/** Deletes the space's terms that match every given field of `filter`. */
export async function deleteCustomTerms(
  write: SpaceWrite,
  filter: { userId?: string; personId?: string },
): Promise<void> {
  const rows = await write.db
    .delete(customTerms)
    .where(
      and(
        eq(customTerms.spaceId, write.space.id),
        filter.userId ? eq(customTerms.userId, filter.userId) : undefined,
        filter.personId ? eq(customTerms.personId, filter.personId) : undefined,
      ),
    )
    .returning();
  for (const { userId, personId } of rows) {
    write.deleteRecord('customTerm', getCustomTermId(userId, personId));
  }
}
