import fc from 'fast-check'

/** `FUZZ_SEED=7 FUZZ_ROUNDS=10 bun test fuzz` tries other inputs, and ten times as many. */
export const fuzzing = (runs: number) => ({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: runs * Number(process.env.FUZZ_ROUNDS ?? 1),
})

const AWKWARD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u202e', '🎉'.repeat(60), 'a'.repeat(6000), 'ß'.repeat(99)],
  ...[
    "'",
    '"',
    '\\',
    '%',
    '_',
    '%zz',
    '..',
    '<b>',
    '=1+1',
    'a\r\nb',
    'null',
    '__proto__',
    'constructor',
  ],
  ...['-1', '-0', '0.001', '1e309', '1e-320', 'NaN', '2147483648', '9007199254740993', '7,5,0'],
  ...[
    '0000-00-00',
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    '2027-03-28T02:30',
    '2027-01-09T24:00',
  ],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '+275760-09-13T00:00:00Z', '31/02/2027'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-8FFF-FFFFFFFFFFFF'],
  ...['http://', 'https://example.com/\0', 'https://[', 'javascript:1', 'a@b', 'Castro'],
]

export const junkText = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD_TEXT) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
)

export const junkValue = fc.oneof(
  { weight: 4, arbitrary: junkText },
  {
    weight: 1,
    arbitrary: fc.constantFrom(undefined, null, true, 0, -1, 0.5, 2 ** 31, 1e308, 5e-324),
  },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
  { weight: 1, arbitrary: fc.array(junkText, { maxLength: 3 }) },
)
