import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { ImageManipulator } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { FormProvider, useForm } from 'react-hook-form'
import { startTranslations } from '@/locales'
import { fakeServer } from '@/testing/fake-server'
import { PictureField, UploadingContext } from './picture-field'

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}))

/** Bytes that no text encoding leaves alone. */
const MARK = '\xff\xd8\x00\x80'

/** A photo of this upright size. Its saved bytes name the format and the size that they were given. */
function inTheLibrary(upright, mimeType) {
  const sideways = { width: upright.height, height: upright.width }
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo', mimeType, ...sideways }],
  })
  const context = (size) => ({
    resize: context,
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format, base64 }) => ({
        base64: base64 ? btoa(`${MARK}${format} ${size.width}×${size.height}`) : undefined,
      }),
    }),
  })
  ImageManipulator.manipulate.mockImplementation(() => context(upright))
}

function Form({ kind, formRef, waits }) {
  const form = useForm({ defaultValues: { [`${kind}Url`]: null } })
  formRef.current = form
  return (
    <UploadingContext value={(uploading) => waits.push(uploading)}>
      <FormProvider {...form}>
        <PictureField kind={kind} />
      </FormProvider>
    </UploadingContext>
  )
}

async function choose(kind, answer = () => ({ url: '/images/1' })) {
  startTranslations()
  const [requests, waits, formRef] = [fakeServer(answer), [], {}]
  render(<Form kind={kind} formRef={formRef} waits={waits} />)
  await act(async () => fireEvent.press(screen.getByText(`Add a ${kind}`)))
  return { requests, waits, url: formRef.current.getValues(`${kind}Url`) }
}

test.each([
  ['logo', 3000, 4000, 'image/heic', 'jpeg 384×512'],
  ['logo', 200, 100, 'image/png', 'png 200×100'],
  ['poster', 2160, 3840, 'image/jpeg', 'jpeg 810×1440'],
  ['poster', 9000, 2, undefined, 'jpeg 1440×1'],
])('a %s of %i × %i in %s is uploaded as %s', async (kind, width, height, mimeType, sent) => {
  inTheLibrary({ width, height }, mimeType)
  const { requests, waits, url } = await choose(kind)
  expect(requests).toMatchObject([{ method: 'post', url: '/images', params: { kind } }])
  expect(String.fromCharCode(...new Uint8Array(requests[0].data))).toBe(MARK + sent)
  expect([url, waits]).toEqual(['/images/1', [true, false]])
})

test('closing the picker changes nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null })
  expect(await choose('logo')).toEqual({ requests: [], waits: [false], url: null })
  expect(screen.queryByRole('alert')).toBeNull()
})

test('a file that the phone cannot decode is refused with the cause', async () => {
  inTheLibrary({ width: 1, height: 1 })
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error()) })
  expect(await choose('logo')).toEqual({ requests: [], waits: [true, false], url: null })
  expect(screen.getByRole('alert')).toHaveTextContent(/can't be read as a picture/)
})

test('a failed upload says so, and lets the form be saved', async () => {
  inTheLibrary({ width: 1, height: 1 })
  const refuse = () => Promise.reject(new Error())
  expect(await choose('poster', refuse)).toMatchObject({ waits: [true, false], url: null })
  expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/)
})
