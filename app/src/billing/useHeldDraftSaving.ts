import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../data/contexts'
import { useAccount } from '../data/libraryQueries'
import { showToast } from '../ui/toast'

/** Saves the drafts that the free limit rejected, once the plan is paid for on any device. */
export function useHeldDraftSaving(): void {
  const { t } = useTranslation()
  const { drafts } = useLibrary()
  const isPaid = useAccount().data?.plan === 'paid'
  const { mutate: saveHeldDrafts } = useMutation({
    mutationFn: () => drafts.saveHeldDrafts(),
    onSuccess(savedCount) {
      if (savedCount > 0) showToast(t('plan.draftsSaved', { count: savedCount }))
    },
  })
  useEffect(() => {
    if (isPaid) saveHeldDrafts()
  }, [isPaid, saveHeldDrafts])
}
