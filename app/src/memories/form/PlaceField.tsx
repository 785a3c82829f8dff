import { useField } from '@tanstack/react-form'
import { useMutation } from '@tanstack/react-query'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import X from 'lucide-react-native/icons/x'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getCurrentPlace, getPlaceName, type Place, type Position } from '../../device/location'
import { Chip } from '../../ui/Chip'
import { ChipGroup } from '../../ui/ChipGroup'
import { IconButton } from '../../ui/IconButton'
import { Notice } from '../../ui/Notice'
import { Text } from '../../ui/Text'
import { useAnnouncement } from '../../ui/useAnnouncement'
import { FIELD_ICONS } from '../fieldIcons'
import { formatPosition } from '../formatPosition'
import { ContextTextField } from './ContextTextField'
import type { MemoryForm } from './useMemoryForm'

interface PlaceFieldProps {
  form: MemoryForm
  /** The photo's GPS position. It is stored only if the user accepts it. */
  photoPosition?: Position | null
}

export const PlaceField = memo(function PlaceField({
  form,
  photoPosition,
}: PlaceFieldProps): ReactElement {
  const { t } = useTranslation()
  const latField = useField({ form, name: 'lat' })
  const lngField = useField({ form, name: 'lng' })
  const positionLabel = formatPosition({ lat: latField.state.value, lng: lngField.state.value })
  const lookup = useMutation({ mutationFn: (getPlace: () => Promise<Place | null>) => getPlace() })
  useAnnouncement(lookup.data === null ? t('capture.locationUnavailable') : null)

  function setPosition(position: Position | null): void {
    latField.handleChange(position?.lat ?? null)
    lngField.handleChange(position?.lng ?? null)
  }

  function fillPlace(getPlace: () => Promise<Place | null>): void {
    lookup.mutate(getPlace, {
      onSuccess(place) {
        if (!place) return
        if (!form.getFieldValue('placeName')) form.setFieldValue('placeName', place.placeName)
        setPosition(place)
      },
    })
  }

  return (
    <>
      <ContextTextField
        form={form}
        name="placeName"
        icon={FIELD_ICONS.placeName}
        trailing={
          <IconButton
            icon={LocateFixed}
            label={t('capture.useCurrentLocation')}
            variant="plain"
            color="accent"
            disabled={lookup.isPending}
            onPress={() => fillPlace(getCurrentPlace)}
          />
        }
      />
      {(lookup.isPending || lookup.data === null) && (
        <Text aria-live="polite" variant="caption" color="muted">
          {t(lookup.isPending ? 'capture.locating' : 'capture.locationUnavailable')}
        </Text>
      )}
      {positionLabel !== null && (
        <ChipGroup>
          <Chip
            variant="accent"
            icon={LocateFixed}
            trailingIcon={X}
            label={positionLabel}
            aria-label={t('capture.removePosition', { position: positionLabel })}
            onPress={() => setPosition(null)}
          />
        </ChipGroup>
      )}
      {positionLabel === null && photoPosition && (
        <Notice
          icon={FIELD_ICONS.placeName}
          title={t('capture.photoPositionOffer')}
          action={{
            label: t('capture.addPlace'),
            onPress: () => fillPlace(() => resolvePlace(photoPosition)),
          }}
        />
      )}
    </>
  )
})

async function resolvePlace(position: Position): Promise<Place> {
  return { ...position, placeName: await getPlaceName(position) }
}
