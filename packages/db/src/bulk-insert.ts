import { getTableName, type SQL, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { PgTable } from 'drizzle-orm/pg-core'

/** An insert of a JSON array of rows. One parameter costs both ends far less than one for each cell. */
export function insertJson(table: string, columns: string[], rows: string): SQL {
  const target = sql.identifier(table)
  const names = sql.join(
    columns.map((name) => sql.identifier(name)),
    sql`, `,
  )
  return sql`insert into ${target} (${names})
    select ${names} from json_populate_recordset(null::${target}, ${rows}::text::json)`
}

/** The same for one or more objects that have the same fields, named as in the schema. */
export function insertMany<Table extends PgTable>(
  table: Table,
  rows: Table['$inferInsert'][],
): SQL {
  const fields = Object.keys(rows[0] ?? {})
  const columns = fields.map(toSnakeCase)
  const renamed = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(fields.map((field, at) => [columns[at], row[field]])),
  )
  return insertJson(getTableName(table), columns, JSON.stringify(renamed))
}
