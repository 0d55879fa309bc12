import { REPORT_STATUSES, REPORT_TARGETS } from '@nearby/domain/vocabulary'
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { ownedByUser } from './accounts'
import { instant, randomId } from './columns'

export const reports = pgTable(
  'reports',
  {
    id: randomId(),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    reporterId: ownedByUser(),
    reason: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('reports_once_each').on(table.targetId, table.reporterId),
    index().on(table.reporterId),
  ],
)
