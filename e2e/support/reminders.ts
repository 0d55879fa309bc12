/** The reminders that the page's browser holds, soonest first: `{ id, title, body, fireAt }`, in ISO time. */
export async function pendingReminders(page) {
  const stored = await page.evaluate(() => localStorage.getItem('reminders'))
  return JSON.parse(stored ?? '[]')
    .sort((a, b) => a.fireAt - b.fireAt)
    .map((reminder) => ({ ...reminder, fireAt: new Date(reminder.fireAt).toISOString() }))
}

export const reminderTimes = async (page) =>
  (await pendingReminders(page)).map(({ fireAt }) => fireAt)
