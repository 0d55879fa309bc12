import { expect, test } from 'bun:test'
import { readPoint, writePoint } from './typed-point'

test.each([
  '44.06, 12.565',
  '44.06,12.565',
  '(44,06; 12,565)',
  '44,06, 12,565',
  '44.06° N, 12.565° E',
  `44°03'36.0"N 12°33'54.0"E`,
  'https://maps.example/?ll=44.06,12.565',
  'https://maps.example/place/@44.1,12.6,15z/data=!3d44.06!4d12.565',
])('%s is the centre of Rimini', (text) => {
  expect(writePoint(readPoint(text))).toBe('44.060000, 12.565000')
})

test.each(['', 'Rimini', '44.06', '44,06'])('"%s" is no point', (text) => {
  expect(readPoint(text)).toBeNull()
})
