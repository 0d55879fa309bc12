import { fireEvent, render, screen } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { Modal, Platform } from 'react-native'
import { startTranslations } from '@/locales'
import { PALETTES } from '@/styles/palette'
import { Button } from './button'
import { Sheet } from './sheet'
import { TextField } from './text-field'

startTranslations()

test('a double tap counts once, whatever its second half lands on', () => {
  const pressed = []
  const button = (label) => (
    <Button label={label} repeats={label === 'Zoom'} onPress={() => pressed.push(label)} />
  )
  render(
    <>
      {button('Ask')}
      {button('Confirm')}
      {button('Zoom')}
    </>,
  )
  function tap(label, timestamp, pageY) {
    fireEvent.press(screen.getByText(label), { nativeEvent: { timestamp, pageX: 100, pageY } })
    return pressed.splice(0)
  }
  expect([...tap('Ask', 0, 500), ...tap('Confirm', 150, 506)]).toEqual(['Ask'])
  expect([...tap('Ask', 1000, 500), ...tap('Confirm', 1600, 500)]).toEqual(['Ask', 'Confirm'])
  expect([...tap('Ask', 3000, 500), ...tap('Confirm', 3150, 600)]).toEqual(['Ask', 'Confirm'])
  expect([...tap('Zoom', 5000, 50), ...tap('Zoom', 5100, 50)]).toEqual(['Zoom', 'Zoom'])
})

test('a sheet leaves at once on iOS, so that another can take its place', () => {
  renderRouter({ index: () => <Sheet title="Report" onClose={() => {}} /> })
  const { animationType } = screen.UNSAFE_getByType(Modal).props
  expect(animationType).toBe(Platform.OS === 'ios' ? 'none' : 'fade')
})

test('selected text shows through its highlight on Android', () => {
  render(<TextField label="Title" />)
  const { highlight } = PALETTES.nightlife
  expect(screen.getByLabelText('Title').props).toMatchObject({
    cursorColor: highlight,
    selectionColor: Platform.OS === 'android' ? `${highlight}55` : highlight,
  })
})
