import { randomUUID } from 'node:crypto'
import { findMemoryHistory } from '@memory-companion/recall/findMemoryHistory'
import { describe, expect, test } from 'vitest'
import { buildMemories, createSqliteIndex, type MemoryInput } from './createSqliteIndex'

describe('the history of a memory', () => {
  async function findHistoryTexts(inputs: MemoryInput[], position: number) {
    const memories = buildMemories(...inputs)
    const history = await findMemoryHistory(
      await createSqliteIndex(memories),
      memories[position]!.id,
    )
    return {
      earlier: history.earlier.map((memory) => memory.text),
      later: history.later.map((memory) => memory.text),
    }
  }

  test('has the earlier and later memories about the same thing', async () => {
    const memories = [
      'My passport is in the desk',
      'Moved passport to the suitcase',
      "Noor's passport is in the safe",
      'Passport is in my coat now',
    ]

    expect(await findHistoryTexts(memories, 1)).toEqual({
      earlier: ['My passport is in the desk'],
      later: ['Passport is in my coat now'],
    })
  })

  test('leads from a reworded update to the original', async () => {
    const memories = ['Burglar alarm code 7731', 'Builders left, so changed the alarm to 2958']

    expect((await findHistoryTexts(memories, 1)).earlier).toEqual(['Burglar alarm code 7731'])
  })

  test('omits other things in the same place', async () => {
    expect(await findHistoryTexts(['Tent in the loft', 'Skis in the loft'], 0)).toEqual({
      earlier: [],
      later: [],
    })
  })

  test('has the replacement of a photo without text', async () => {
    const id = randomUUID()

    expect(
      (
        await findHistoryTexts(
          [
            { id, hasPhoto: true },
            { text: 'Loft', replacesId: id },
          ],
          0,
        )
      ).later,
    ).toEqual(['Loft'])
  })
})
