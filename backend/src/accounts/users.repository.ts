import { and, eq } from 'drizzle-orm';

import { generateCode, READABLE_ALPHABET } from '../auth/secrets.ts';
import { getSingleRow, type Executor } from '../db/database.ts';
import { identities, users, type UserRow } from '../db/schema/accounts.ts';
import { requireFound } from '../errors/api-error.ts';

const ACCOUNT_ID_LENGTH = 9;

export type NewUser = Omit<typeof users.$inferInsert, 'accountId'>;
export type ProviderIdentity = Omit<typeof identities.$inferSelect, 'userId'>;

export async function getUser(db: Executor, userId: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return requireFound(user, `userId ${userId}`);
}

/** Orders changes to one account. Take this lock before any space's. */
export async function lockUser(db: Executor, userId: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId)).for('no key update');
  return requireFound(user, `userId ${userId}`);
}

export async function findUserIdByEmail(db: Executor, email: string): Promise<string | undefined> {
  const [user] = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
  return user?.id;
}

export async function findUserIdByIdentity(
  db: Executor,
  { provider, subject }: ProviderIdentity,
): Promise<string | undefined> {
  const [identity] = await db
    .select()
    .from(identities)
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  return identity?.userId;
}

export async function insertUser(db: Executor, values: NewUser): Promise<UserRow> {
  const accountId = generateCode(READABLE_ALPHABET, ACCOUNT_ID_LENGTH);
  return getSingleRow(
    await db
      .insert(users)
      .values({ ...values, accountId })
      .returning(),
  );
}

export async function linkIdentity(
  db: Executor,
  userId: string,
  identity: ProviderIdentity,
): Promise<void> {
  await db
    .insert(identities)
    .values({ ...identity, userId })
    .onConflictDoNothing();
}

export async function updateUser(
  db: Executor,
  userId: string,
  values: Partial<NewUser>,
): Promise<void> {
  await db
    .update(users)
    .set({ ...values, id: userId })
    .where(eq(users.id, userId));
}
