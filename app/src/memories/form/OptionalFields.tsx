import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '../../ui/Chip'
import { ChipGroup } from '../../ui/ChipGroup'
import { FIELD_ICONS } from '../fieldIcons'
import { AttributeChips } from './AttributeChips'
import { ContextTextField } from './ContextTextField'
import type { MemoryForm } from './useMemoryForm'

const FIELD_NAMES = ['personName', 'note', 'detail'] as const

/** An empty text field is a chip until it is pressed. `children` are additional chips. */
export function OptionalFields({
  form,
  children,
}: PropsWithChildren<{ form: MemoryForm }>): ReactElement {
  const { t } = useTranslation()
  const [prefilledNames] = useState(() => FIELD_NAMES.filter((name) => form.getFieldValue(name)))
  const [expandedNames, setExpandedNames] = useState(prefilledNames)
  const collapsedNames = FIELD_NAMES.filter((name) => !expandedNames.includes(name))
  return (
    <>
      {expandedNames.map((name) => (
        <ContextTextField
          key={name}
          form={form}
          name={name}
          multiline={name === 'note'}
          autoCapitalize={name === 'personName' ? 'words' : 'sentences'}
          autoFocus={!prefilledNames.includes(name)}
        />
      ))}
      <ChipGroup>
        {collapsedNames.map((name) => (
          <Chip
            key={name}
            icon={FIELD_ICONS[name]}
            label={t(`memoryLabel.field.${name}`)}
            onPress={() => setExpandedNames([...expandedNames, name])}
          />
        ))}
        <AttributeChips form={form} />
        {children}
      </ChipGroup>
    </>
  )
}
