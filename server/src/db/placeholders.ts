import { sql, type SQL } from 'drizzle-orm';

/** The values of a prepared insert or update. Each is wrapped as SQL, since Drizzle cannot encode a null time. */
export function placeholders<Name extends string>(...names: Name[]): Record<NoInfer<Name>, SQL> {
  const entries = names.map((name) => [name, sql`${sql.placeholder(name)}`]);
  return Object.fromEntries(entries) as Record<Name, SQL>;
}
