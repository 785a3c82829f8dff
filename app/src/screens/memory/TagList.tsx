import { MAX_TAG_COUNT } from '@memory-companion/domain/limits'
import type { Memory } from '@memory-companion/domain/memory'
import { tagSchema } from '@memory-companion/domain/tags'
import { useMutation } from '@tanstack/react-query'
import Check from 'lucide-react-native/icons/check'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLibrary } from '../../data/contexts'
import { Chip } from '../../ui/Chip'
import { ChipGroup } from '../../ui/ChipGroup'
import { IconButton } from '../../ui/IconButton'
import { PromptDialog } from '../../ui/PromptDialog'
import { showToast } from '../../ui/toast'
import { openSearch } from '../search/openSearch'

/** Pressing a tag searches for it, or removes it while the removal mode is on. */
export function TagList({ memory: { id, tags } }: { memory: Memory }): ReactElement {
  const { t } = useTranslation()
  const { memories } = useLibrary()
  const [mode, setMode] = useState<'search' | 'add' | 'remove'>('search')
  const isRemoving = mode === 'remove'
  const removal = useMutation({
    mutationFn: (tag: string) => memories.editMemory({ id, removeTags: [tag] }),
  })

  function openTagDialog(): void {
    if (tags.length >= MAX_TAG_COUNT) showToast(t('error.too_many_tags'))
    else setMode('add')
  }

  return (
    <ChipGroup role="group" aria-label={t('memoryLabel.field.tags')}>
      {tags.map((tag) => (
        <Chip
          key={tag}
          label={tag}
          aria-label={t(isRemoving ? 'memory.removeTag' : 'memory.searchTag', { tag })}
          trailingIcon={isRemoving ? X : undefined}
          onPress={() => (isRemoving ? removal.mutate(tag) : openSearch(tag))}
        />
      ))}
      {/* The two controls wrap together. */}
      <ChipGroup>
        <Chip
          icon={Plus}
          label={t('memory.tag')}
          aria-label={t('memory.addTag')}
          onPress={openTagDialog}
        />
        {tags.length > 0 && (
          <IconButton
            icon={isRemoving ? Check : Pencil}
            color={isRemoving ? 'accent' : 'ink'}
            label={t(isRemoving ? 'common.done' : 'memory.removeTags')}
            onPress={() => setMode(isRemoving ? 'search' : 'remove')}
          />
        )}
      </ChipGroup>
      {mode === 'add' && (
        <PromptDialog
          title={t('memory.addTag')}
          label={t('memory.tag')}
          submitLabel={t('memory.add')}
          autoCapitalize="none"
          schema={tagSchema}
          onSubmit={(tag) => memories.editMemory({ id, addTags: [tag] })}
          onClose={() => setMode('search')}
        />
      )}
    </ChipGroup>
  )
}
