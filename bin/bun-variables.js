// Bun lets garbage pile up in proportion to the machine's memory. Told that there are 128 MB, it
// collects sooner, and a busy server needs 40 MB less. This sets no limit.
export const BUN_VARIABLES = { BUN_JSC_forceRAMSize: String(128 * 2 ** 20) }
