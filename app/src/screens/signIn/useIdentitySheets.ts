import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useFeatures } from '../../data/useFeatures'
import { listIdentitySheets, type IdentitySheet } from '../../device/identitySheets'

export function useIdentitySheets(): IdentitySheet[] {
  const features = useFeatures()
  const { data: sheets = [] } = useQuery({
    queryKey: ['identitySheets', features],
    queryFn: () => listIdentitySheets(features),
    placeholderData: keepPreviousData,
  })
  return sheets
}
