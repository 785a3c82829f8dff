import { addDays } from 'date-fns/addDays'
import { addHours } from 'date-fns/addHours'
import { setHours } from 'date-fns/setHours'
import { startOfDay } from 'date-fns/startOfDay'
import { startOfMinute } from 'date-fns/startOfMinute'

const MORNING_HOUR = 9
const EVENING_HOUR = 19

interface QuickChoice {
  name: 'inOneHour' | 'thisEvening' | 'tomorrow'
  dueAt: Date
}

/** Returns the preset due times that are later than `now`. */
export function getQuickChoices(now: Date): QuickChoice[] {
  const today = startOfDay(now)
  const choices: QuickChoice[] = [
    { name: 'inOneHour', dueAt: addHours(startOfMinute(now), 1) },
    { name: 'thisEvening', dueAt: setHours(today, EVENING_HOUR) },
    { name: 'tomorrow', dueAt: setHours(addDays(today, 1), MORNING_HOUR) },
  ]
  return choices.filter(({ dueAt }) => dueAt > now)
}
