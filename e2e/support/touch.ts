/** Drags a real finger from one point of the page to another. */
export async function drag(page, [fromX, fromY], [toX, toY]) {
  const devtools = await page.context().newCDPSession(page)
  const touch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints })
  await touch('touchStart', [{ x: fromX, y: fromY }])
  for (let step = 1; step <= 8; step++) {
    await touch('touchMove', [
      { x: fromX + ((toX - fromX) * step) / 8, y: fromY + ((toY - fromY) * step) / 8 },
    ])
  }
  await touch('touchEnd', [])
}
