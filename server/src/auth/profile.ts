import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { users, type UserRow } from '../db/schema/people';
import type { OnRoute } from '../http/router';

export function profileRoutes(on: OnRoute, context: Context): void {
  const save = ({ id }: UserRow, changes: Partial<typeof users.$inferInsert>) =>
    context.db.update(users).set(changes).where(eq(users.id, id)).returning().then(onlyRow);

  on('GET /me', ({ user }) => user);
  on('PUT /me/language', ({ user, body }) => save(user, body));
  on('PUT /me/profile', ({ user, body }) => save(user, body));
}
