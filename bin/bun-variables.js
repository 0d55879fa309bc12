// Settings that Bun reads only as it starts. Together they keep a busy server 50 MB smaller.
export const BUN_VARIABLES = {
  // Garbage piles up in proportion to the machine's memory. This collects sooner, and sets no limit.
  BUN_JSC_forceRAMSize: String(128 * 2 ** 20),
  // Freed memory returns to the system at once.
  MIMALLOC_PURGE_DELAY: '0',
}
