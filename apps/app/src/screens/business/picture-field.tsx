import type { ImageKind } from '@nearby/domain/vocabulary'
import { Image } from 'expo-image'
import { createContext, use, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Field } from '@/components/ui/field'
import { failureOf, imageAddress } from '@/data/api'
import { useOnline } from '@/data/connection'
import { uploadPicture } from '@/data/organiser'
import { pickPicture } from '@/device/pick-picture'
import { errorText } from '@/locales/error-text'
import { SPACE } from '@/styles/metrics'
import { useField } from './fields'

/** Tells the form to wait, so that it is not saved without its picture. */
export const UploadingContext = createContext((_uploading: boolean) => {})

export function PictureField({ kind }: { kind: ImageKind }) {
  const { t } = useTranslation()
  const { value, onChange, error } = useField(`${kind}Url`)
  const tellForm = use(UploadingContext)
  const [busy, setBusy] = useState(false)
  const [failure, setFailure] = useState<string>()

  function setUploading(uploading: boolean) {
    setBusy(uploading)
    tellForm(uploading)
  }

  async function choose() {
    setFailure(undefined)
    const bytes = await pickPicture(kind, () => setUploading(true)).catch(() =>
      setFailure('image_format'),
    )
    try {
      if (bytes) onChange((await uploadPicture(kind, bytes)).url)
    } catch (error) {
      setFailure(failureOf(error).error)
    }
    setUploading(false)
  }

  const label = t(`business.picture.${kind}.label`)
  return (
    <Field
      label={label}
      hint={t(`business.picture.${kind}.hint`)}
      error={failure ? errorText(failure, 'business') : error}
    >
      <View style={styles.row}>
        {value && (
          <Image
            source={imageAddress(value, 'row')}
            accessibilityLabel={label}
            contentFit="contain"
            style={styles.picture}
          />
        )}
        <Button
          label={t(value ? 'business.picture.replace' : `business.picture.${kind}.add`)}
          busy={busy}
          disabled={!useOnline()}
          onPress={choose}
        />
        {value && (
          <Button
            look="plain"
            label={t('business.picture.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.s },
  picture: { width: 64, height: 64 },
})
