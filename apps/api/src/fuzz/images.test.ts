import { expect, test } from 'bun:test'
import { MINUTE_MS } from '@nearby/domain/day'
import fc from 'fast-check'
import { drawPicture } from '../testing/pictures'
import { stageForFile } from '../testing/stage-for-file'
import { fuzzing } from './junk'

const stage = await stageForFile()

test.each(['jpeg', 'png', 'webp'])('a damaged %s is stored or refused', async (format) => {
  const { token } = await stage.addMember()
  const clean = await new Bun.Image(await drawPicture({ width: 24, height: 32 }))[format]().buffer()
  const damage = fc.array(fc.tuple(fc.nat(clean.length - 1), fc.nat(255)), { maxLength: 3 })
  const cut = fc.oneof(fc.constant(clean.length), fc.nat(clean.length))
  await fc.assert(
    fc.asyncProperty(damage, cut, async (changes, length) => {
      stage.setNow(stage.now().getTime() + MINUTE_MS)
      const { status } = await fetch(`${stage.url}/images?kind=logo`, {
        method: 'POST',
        body: Object.assign(Buffer.from(clean), Object.fromEntries(changes)).subarray(0, length),
        headers: { authorization: `Bearer ${token}` },
      })
      expect([201, 400, 413, 415]).toContain(status)
    }),
    fuzzing(50),
  )
})
