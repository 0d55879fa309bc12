// A closed page runs nothing.

export const defineBackgroundTask = (_work: () => Promise<void>): void => {}

export const wantBackgroundRuns = async (_wanted: boolean): Promise<void> => {}
