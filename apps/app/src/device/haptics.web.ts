/** A browser can only buzz, which is far too strong for a tick. */
export const hapticTick = (): void => {}
