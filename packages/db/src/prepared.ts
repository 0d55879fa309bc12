import type { Db } from './driver'

/**
 * For a frequent query by key, where writing and planning the SQL would take most of the time.
 * Not for operators' commands: those that borrow the embedded database share one session, in which
 * a second could not prepare the same name.
 */
export function prepared<Statement>(
  name: string,
  query: (db: Db) => { prepare(name: string): Statement },
): (db: Db) => Statement {
  const statements = new WeakMap<Db, Statement>()
  return (db) => {
    const statement = statements.get(db) ?? query(db).prepare(name)
    statements.set(db, statement)
    return statement
  }
}
