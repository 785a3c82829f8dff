import { removeUnstorableCharacters } from '@memory-companion/domain/fieldSchemas'
import { MAX_LENGTH } from '@memory-companion/domain/limits'
import { useFocusEffect } from 'expo-router'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useCallback, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type TextInput } from 'react-native'
import { Chip } from '../../ui/Chip'
import { IconButton } from '../../ui/IconButton'
import { Screen } from '../../ui/Screen'
import { TabHeader } from '../../ui/TabHeader'
import { TextField } from '../../ui/TextField'
import { columnStyle, spacing } from '../../ui/theme'
import { FilterBar } from './FilterBar'
import { searchQueryParam } from './openSearch'
import { hasActiveFilter, type SearchFilters } from './searchFilters'
import { useSearchFocus } from './searchFocus'
import { SearchResults } from './SearchResults'

export function SearchScreen(): ReactElement {
  return (
    <Screen hasTabBar>
      <SearchContent />
    </Screen>
  )
}

/** Holds the state below `Screen`, so that a keystroke does not render its animated view. */
function SearchContent(): ReactElement {
  const { t } = useTranslation()
  const inputRef = useRef<TextInput>(null)
  const [text, setText] = useState('')
  const [filters, setFilters] = useState<SearchFilters>({})
  const query = removeUnstorableCharacters(text.slice(0, MAX_LENGTH.searchQuery)).trim()

  useSearchFocus(inputRef)
  useFocusEffect(
    useCallback(() => {
      const requestedQuery = searchQueryParam.consumeValue()
      if (requestedQuery === null) return
      setText(requestedQuery)
      setFilters({})
    }, []),
  )

  function clearText(): void {
    setText('')
    inputRef.current?.focus()
  }

  return (
    <>
      <View style={columnStyle}>
        <TabHeader title={t('shell.search')}>
          {hasActiveFilter(filters) && (
            <Chip label={t('search.clearFilters')} onPress={() => setFilters({})} />
          )}
        </TabHeader>
        <View style={styles.field}>
          <TextField
            ref={inputRef}
            role="searchbox"
            variant="pill"
            icon={Search}
            label={t('shell.search')}
            placeholder={t('search.placeholder')}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={MAX_LENGTH.searchQuery}
            value={text}
            trailing={
              text !== '' && (
                <IconButton
                  icon={X}
                  label={t('search.clear')}
                  variant="plain"
                  color="muted"
                  onPress={clearText}
                />
              )
            }
            onChangeText={setText}
          />
        </View>
        <FilterBar filters={filters} onChange={setFilters} />
      </View>
      <SearchResults query={query} filters={filters} />
    </>
  )
}

const styles = StyleSheet.create({ field: { paddingHorizontal: spacing.lg } })
