export const PASSWORD = 'a long enough password'

export const button = (page, name) => page.getByRole('button', { name, exact: true })
export const field = (page, name) => page.getByLabel(name, { exact: true })
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click()

/** Fills in and sends the sign-in screen, which must be in front. */
export async function typeCredentials(page, email, password = PASSWORD) {
  await field(page, 'E-mail').fill(email)
  await field(page, 'Password').fill(password)
  await field(page, 'Password').press('Enter')
}

function gate() {
  let resolve = null
  const promise = new Promise((open) => {
    resolve = open
  })
  return { promise, resolve }
}

/** Holds back the answers to requests with this method and path, until `release` is called. */
export async function holdAnswers(page, method, path) {
  const [answered, released] = [gate(), gate()]
  await page.route(path, async (route) => {
    if (route.request().method() !== method) return route.fallback()
    const response = await route.fetch()
    answered.resolve()
    await released.promise
    await route.fulfill({ response })
  })
  return { answered: answered.promise, release: released.resolve }
}
