import LogOut from 'lucide-react-native/icons/log-out'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useLibrary } from '../../data/contexts'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { CardSection } from '../../ui/CardSection'
import { ListRow } from '../../ui/ListRow'
import { Screen } from '../../ui/Screen'
import { ScreenBody } from '../../ui/ScreenBody'
import { StackHeader } from '../../ui/StackHeader'
import { Text } from '../../ui/Text'
import { BillingNotice } from './BillingNotice'
import { DeleteAccountDialog } from './DeleteAccountDialog'
import { ExportRow } from './ExportRow'

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation()
  const { email } = useLibrary()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <Screen avoidsKeyboard={false}>
      <StackHeader title={t('accountDeletion.title')} />
      <ScreenBody isTextOnly>
        <Text color="muted">{t('accountDeletion.signedInAs', { email })}</Text>
        <Card>
          <ListRow
            icon={Trash}
            label={t('accountDeletion.dataTitle')}
            description={t('accountDeletion.dataMessage')}
          />
          <ListRow
            icon={LogOut}
            label={t('accountDeletion.devicesTitle')}
            description={t('accountDeletion.devicesMessage')}
          />
        </Card>
        <BillingNotice />
        <CardSection title={t('accountDeletion.exportFirst')}>
          <ExportRow />
        </CardSection>
        <Button
          variant="danger"
          style={styles.submit}
          label={t('accountDeletion.submit')}
          onPress={() => setIsConfirming(true)}
        />
      </ScreenBody>
      {isConfirming && <DeleteAccountDialog onClose={() => setIsConfirming(false)} />}
    </Screen>
  )
}

// At the bottom, so that a double tap cannot reach the centered dialog's confirm button.
const styles = StyleSheet.create({ submit: { marginTop: 'auto' } })
