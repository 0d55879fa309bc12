export { type Database, openDatabase, type Storage, visitDatabase } from './database'
export type { Db } from './driver'
export { OperatorError } from './operator-error'
export { type CatalogueChange, type Signals, sendSignal, type Topics } from './signals'
