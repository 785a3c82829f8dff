import type { LibraryReminders } from '@memory-companion/client/reminders/createReminders'
import { LANGUAGES } from '@memory-companion/domain/account'
import { REPEAT_INTERVALS, type Reminder } from '@memory-companion/domain/reminder'
import { pickItem, type StepContext, type StepDefinitions } from './stepContext'

const HOUR_MS = 3_600_000

export const LIBRARY_STEPS: StepDefinitions = {
  createCollection: { weight: 2, run: createCollection },
  renameCollection: { weight: 1, run: renameCollection },
  deleteCollection: { weight: 1, run: deleteCollection },
  createReminder: { weight: 4, run: createReminder },
  editReminder: defineReminderStep((reminders, { id }, context) =>
    reminders.editReminder({
      id,
      title: context.expected.generateText(),
      schedule: buildSchedule(context),
    }),
  ),
  completeReminder: defineReminderStep((reminders, { id, dueAt }) =>
    reminders.completeReminder(id, dueAt),
  ),
  reopenReminder: defineReminderStep((reminders, { id, firstDueAt }) =>
    reminders.reopenReminder(id, firstDueAt),
  ),
  snoozeReminder: defineReminderStep((reminders, { id }, context) =>
    reminders.snoozeReminder(id, buildSchedule(context).dueAt),
  ),
  deleteReminder: defineReminderStep(async (reminders, { id }, { expected }) => {
    await reminders.deleteReminder(id)
    expected.deletedRowIds.add(id)
  }),
  askAndReport: { weight: 1, run: askAndReport },
  changeLanguage: {
    weight: 1,
    run: ({ library, variant }) =>
      library.account.updateAccount({ language: pickItem(LANGUAGES, variant) }),
  },
}

async function createCollection({ library, expected }: StepContext) {
  const id = await library.collections.createCollection(expected.generateText())
  expected.createdRows.set(id, null)
}

async function renameCollection({ library: { collections }, expected, target }: StepContext) {
  const collection = pickItem(await collections.listCollections(), target)
  if (collection) await collections.renameCollection(collection.id, expected.generateText())
}

async function deleteCollection({ library: { collections }, expected, target }: StepContext) {
  const collection = pickItem(await collections.listCollections(), target)
  if (!collection) return
  await collections.deleteCollection(collection.id)
  expected.deletedRowIds.add(collection.id)
}

async function createReminder(context: StepContext) {
  const { library, expected, target } = context
  const memory = pickItem([null, ...(await library.memories.listMemories({ limit: 1 }))], target)
  const input = { ...buildSchedule(context), title: expected.generateText(), memoryId: memory?.id }
  expected.createdRows.set(await library.reminders.createReminder(input), memory?.text ?? null)
}

function defineReminderStep(
  run: (reminders: LibraryReminders, reminder: Reminder, context: StepContext) => Promise<void>,
) {
  return {
    weight: 1,
    async run(context: StepContext) {
      const { reminders } = context.library
      const reminder = pickItem(await reminders.listReminders(), context.target)
      if (reminder) await run(reminders, reminder, context)
    },
  }
}

function buildSchedule({ device, variant }: StepContext) {
  return {
    dueAt: new Date(device.clock.now().getTime() + (variant + 1) * HOUR_MS).toISOString(),
    repeat: pickItem([null, null, ...REPEAT_INTERVALS], variant),
  }
}

async function askAndReport({ library, device, target }: StepContext) {
  // Ask pushes first, which would wait for the sync that this step interrupts.
  if (device.state.isSyncing) return
  const question = await library.ask.askQuestion(`capture${(target % 5) + 1}`).catch((error) => {
    if (device.isSignedIn()) throw error
  })
  if (question && device.isSignedIn()) await library.ask.reportAnswer(question, 'wrong')
}
