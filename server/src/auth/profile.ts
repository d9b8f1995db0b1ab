import { eq } from 'drizzle-orm';
import { checkAgreement } from '../booking/agreements';
import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { users, type UserRow } from '../db/schema/people';
import type { OnRoute } from '../http/router';

export function profileRoutes(on: OnRoute, context: Context): void {
  const save = ({ id }: UserRow, changes: Partial<typeof users.$inferInsert>) =>
    context.db.update(users).set(changes).where(eq(users.id, id)).returning().then(onlyRow);

  on('GET /me', ({ user }) => user);
  on('PUT /me/language', ({ user, body }) => save(user, body));
  on('PUT /me/profile', async ({ user, body }) => {
    // A saved code that has since ended must not stand in the way of a new e-mail address.
    const { agreementCode } = body;
    if (agreementCode && agreementCode !== user.agreementCode)
      await checkAgreement(context, user.id, agreementCode);
    return save(user, body);
  });
}
