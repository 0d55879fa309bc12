// Reads a CSV file as spreadsheets save it, into rows of named cells.
import { isUtf8 } from 'node:buffer'
import { readFile, stat } from 'node:fs/promises'
import { Readable } from 'node:stream'
import { OperatorError } from '@nearby/db'
import { LIMITS } from '@nearby/domain/limits'
import { CsvError, parse } from 'csv-parse'
import { type Cells, COLUMNS, type ColumnName, columnNamed, REQUIRED_COLUMNS } from './columns'

const DELIMITERS = [',', ';', '\t', '|']
const HEADER_WITHIN_BYTES = 16 * 1024
const CHUNK_BYTES = 64 * 1024

type CsvRecord = { line: number; values: string[] | 'open_quote' }
type Header = { line: number; delimiter: string; headings: string[] }

export type SheetRow = { line: number } & ({ cells: Cells } | { fault: string })
export type Sheet = { ignoredHeadings: string[]; rows(): AsyncGenerator<SheetRow> }

async function readBytes(path: string): Promise<Buffer> {
  const unreadable = (error: NodeJS.ErrnoException) => {
    const causes: Record<string, string> = { ENOENT: 'no such file', EISDIR: 'it is a folder' }
    throw new OperatorError(`Cannot read ${path}: ${causes[error.code ?? ''] ?? error.message}.`)
  }
  if ((await stat(path).catch(unreadable)).size > LIMITS.csvBytes)
    throw new OperatorError(`${path} is over ${LIMITS.csvBytes / 2 ** 20} MB. Split it into parts.`)
  const bytes = await readFile(path).catch(unreadable)
  if (!isUtf8(bytes) || bytes.includes(0))
    throw new OperatorError(`${path} is not UTF-8 text. In Excel, save it as "CSV UTF-8".`)
  return bytes
}

function* chunksOf(bytes: Buffer) {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES)
}

async function* recordsOf(bytes: Buffer, delimiter: string): AsyncGenerator<CsvRecord> {
  let openQuote = false
  const parser = parse({
    delimiter,
    bom: true,
    ltrim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    // A quote left open is the only fault that these options leave. Thrown, it would also discard
    // the records that the stream has read but not yet handed over.
    skip_records_with_error: true,
    on_skip: (error) => {
      openQuote ||= error instanceof CsvError
    },
  })
  let line = 1
  for await (const values of Readable.from(chunksOf(bytes)).pipe(parser) as AsyncIterable<
    string[]
  >) {
    if (values.some((value) => value.trim())) yield { line, values }
    line += 1 + (values.join().match(/\r\n?|\n/g)?.length ?? 0)
  }
  if (openQuote) yield { line, values: 'open_quote' }
}

/** The first row that names the most columns, whatever stands above it. */
async function findHeader(bytes: Buffer): Promise<Header> {
  let best = { line: 0, delimiter: ',', headings: [] as string[], known: 0 }
  for (const delimiter of DELIMITERS) {
    for await (const { line, values } of recordsOf(
      bytes.subarray(0, HEADER_WITHIN_BYTES),
      delimiter,
    )) {
      if (values === 'open_quote') break
      const known = values.filter(columnNamed).length
      if (known > best.known) best = { line, delimiter, headings: values, known }
    }
  }
  return best
}

function checkColumns(path: string, columns: (ColumnName | undefined)[]) {
  if (columns.length === 0)
    throw new OperatorError(`${path} has no header row. It needs: ${REQUIRED_COLUMNS.join(', ')}.`)
  const missing = REQUIRED_COLUMNS.filter((column) => !columns.includes(column))
  if (missing.length > 0)
    throw new OperatorError(
      `${path} has no column named ${missing.join(', ')}. The header may name: ${COLUMNS.join(', ')}.`,
    )
  const twice = columns.find((column, at) => column && columns.indexOf(column) < at)
  if (twice) throw new OperatorError(`${path} has two columns for ${twice}. Remove one.`)
}

export async function openSheet(path: string): Promise<Sheet> {
  const bytes = await readBytes(path)
  const { line: headerLine, delimiter, headings } = await findHeader(bytes)
  const columns = headings.map(columnNamed)
  checkColumns(path, columns)
  const positions = COLUMNS.map((column) => [column, columns.indexOf(column)] as const)
  const width = headings.findLastIndex((heading) => heading.trim()) + 1

  async function* rows(): AsyncGenerator<SheetRow> {
    for await (const { line, values } of recordsOf(bytes, delimiter)) {
      if (values === 'open_quote') {
        yield { line, fault: 'a quote opens here and never closes, so the rest was not read' }
      } else if (line <= headerLine || values.every((value, at) => value === headings[at])) {
        // Files that were joined repeat their header.
      } else if (values.slice(width).some((value) => value.trim())) {
        yield {
          line,
          fault: `more cells than the header; quote any text that holds "${delimiter}"`,
        }
      } else {
        const cells = positions.map(([column, at]) => [column, values[at]?.trim() ?? ''])
        yield { line, cells: Object.fromEntries(cells) as Cells }
      }
    }
  }
  return { ignoredHeadings: headings.filter((name, at) => name.trim() && !columns[at]), rows }
}
