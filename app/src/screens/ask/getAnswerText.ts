import type { Question } from '@memory-companion/domain/question'
import { i18n } from '../../locales/i18n'

export function getAnswerText({ answer, answerType }: Question): string {
  if (answerType === 'notFound') return i18n.t('ask.notFound')
  if (answerType === 'redacted') return i18n.t('ask.redacted')
  return answer
}
