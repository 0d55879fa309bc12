import { PNG } from 'pngjs'

export function readPixels(png) {
  const { width, height, data } = PNG.sync.read(png)
  const at = (x, y) => {
    const start = 4 * (Math.round(y) * width + Math.round(x))
    return [...data.subarray(start, start + 3)]
  }
  let light = 0
  for (let start = 0; start < data.length; start += 4)
    light += Number(data[start] + data[start + 1] + data[start + 2] > 600)
  return { width, height, at, lightShare: light / (width * height) }
}
