import { afterAll, beforeEach } from 'bun:test'
import { openStage, type Stage } from './stage'

/** One server for the test file, emptied before each test. */
export async function stageForFile(variables?: Record<string, string>): Promise<Stage> {
  const stage = await openStage(variables)
  beforeEach(stage.reset)
  afterAll(stage.close)
  return stage
}
