import { stubOutsideWorld } from './support/discovery'
import { expect, IN_RIMINI, test } from './support/fixtures'

test.use({ ...IN_RIMINI, settings: { MAPBOX_TOKEN: 'pk.test' } })

test('with a token, the map asks Mapbox for streets in the theme on screen, and credits it', async ({
  page,
  context,
}) => {
  const outside = await stubOutsideWorld(context)
  await page.goto('/map')
  await expect
    .poll(() => outside)
    .toContain(
      'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/512/9/273/186@2x?access_token=pk.test',
    )
  await expect(page.getByRole('link', { name: '© OpenStreetMap' })).toBeVisible()
})
