import { randomUUID } from 'node:crypto'
import { recallMemories } from '@memory-companion/recall/recallMemories'
import { describe, expect, test } from 'vitest'
import { buildMemories, createSqliteIndex, type MemoryInput } from './createSqliteIndex'

const getTexts = (memories: { text: string | null }[]) => memories.map((memory) => memory.text)

async function recallTexts(text: string, memories: MemoryInput[], timeZone = 'UTC') {
  const index = await createSqliteIndex(buildMemories(...memories))
  const now = new Date('2027-01-07T12:00:00Z')
  const { candidates, sources, earlier } = await recallMemories(index, { text, now, timeZone })
  return {
    candidates: getTexts(candidates),
    sources: getTexts(sources),
    earlier: getTexts(earlier),
  }
}

test.each([
  ['Where did I put the garage remote?', 'Garage remote in blue drawer'],
  ['What colour is the hallway?', 'Hallway is Egyptian Cotton'],
  ['wher is the extention lead', 'Extension lead behind the TV'],
  ['Who rang from 07700900461?', 'Electrician 07700 900461'],
  ["What's my levothyroxine dose?", 'My levothyroxine is 75 mcg, before breakfast'],
  ['Who borrowed my saw?', 'Lent my saw to Sam'],
  ['Wo ist der Schlüssel fürs Fahrrad?', 'Fahrradschlüssel am Haken'],
  ['Where is my will?', 'Will is at the solicitor'],
  ['¿Dónde dejé los pasaportes?', 'Pasaporte en la maleta gris'],
  ['Wo ist der Schluessel fuer den Keller?', 'Kellerschlüssel hängt neben der Tür'],
  ['À qui ai-je prêté la perceuse ?', 'Perceuse prêtée à Mathieu'],
  ['Gdzie jest ładowarka?', 'Ładowarkę zostawiłem w biurze'],
  ['备用钥匙在哪里', '备用钥匙放在鞋柜第二层'],
  ['保険証はどこにしまった？', '保険証は青いファイルの中'],
  ['여권 어디에 뒀지?', '여권은 안방 서랍에 있음'],
])('answers "%s"', async (question, text) => {
  expect((await recallTexts(question, [text, 'Tent pegs in the loft'])).sources).toEqual([text])
})

test.each([
  ['Where is the shed key?', 'Mailbox key in the clay bowl'],
  ["What's Noor's winter coat size?", 'Ilse winter coat size 38'],
  ['Where did I plant the mango?', 'Planted a lemon tree by the tank'],
  ['Whose number is 07700900416?', 'Electrician number 07700 900461'],
  ['Where is the chess?', 'Blankets in the chest'],
  ['¿Cuál es la contraseña del banco?', 'Contraseña del portal: 8841'],
  ['信箱钥匙在哪里', '备用钥匙放在鞋柜第二层'],
])('rejects the near miss for "%s"', async (question, text) => {
  expect((await recallTexts(question, [text])).sources).toEqual([])
})

test.each([
  ['What have I lent out?', 'Lent the drill to Ravi', 'Ravi returned the drill, now on the shelf'],
  ['What have I lent?', 'Lent the drill to Ravi', 'Got the drill back'],
  ['¿Qué cosas he prestado?', 'Presté el taladro a Ravi', 'Ravi devolvió el taladro'],
  [
    'Was habe ich alles verliehen?',
    'Leiter an Ravi verliehen',
    'Ravi hat die Leiter zurückgegeben',
  ],
  ["Liste de tout ce que j'ai prêté", 'Perceuse prêtée à Ravi', 'Ravi a rendu la perceuse'],
])('follows a loan with its return for "%s"', async (question, loan, returnNote) => {
  expect((await recallTexts(question, [loan, returnNote])).sources).toEqual([loan, returnNote])
})

test.each([
  ['another thing', ['Lent the drill to Ravi', 'Ravi returned the ladder']],
  ['an earlier loan', ['Ravi returned the drill', 'Lent the drill to Ravi']],
])('does not follow a loan with the return of %s', async (_name, memories) => {
  expect((await recallTexts('What have I lent out?', memories)).sources).toEqual([
    'Lent the drill to Ravi',
  ])
})

test('cites the return of two loans once, for a question with a date', async () => {
  const returnNote = 'Ravi returned the drill and the saw'
  const memories = ['Lent the drill to Ravi', 'Lent the saw to Ravi', returnNote]

  const { sources } = await recallTexts('What have I lent in 2025?', memories)

  expect(sources.filter((text) => text === returnNote)).toHaveLength(1)
})

test('does not read a preposition as an abbreviation', async () => {
  const memories = ['Parked at the airport in zone K', 'Parked at IKEA']

  expect((await recallTexts('Where did I park at the airport?', memories)).sources).toEqual([
    'Parked at the airport in zone K',
  ])
})

test('answers from the name field', async () => {
  const memories = [{ text: 'Two dachshunds', personName: 'Anouk Peeters' }, 'Tent pegs']

  expect((await recallTexts('What do I know about Anouk?', memories)).sources).toEqual([
    'Two dachshunds',
  ])
})

test('cites every memory that answers a question for a list', async () => {
  const memories = ['Lent Dev the drill', 'Lent Noor the tent', 'Lent Dev a ladder']

  expect(await recallTexts('What have I lent Dev?', memories)).toMatchObject({
    sources: ['Lent Dev a ladder', 'Lent Dev the drill'],
    earlier: [],
  })
})

describe('updates', () => {
  test.each([
    ['What is the burglar alarm code?', 'Burglar alarm code 7731', 'Changed the alarm to 2958'],
    ["What is Graham's statin dose?", 'Graham statin dose 10mg', 'GP doubled the statin, 20mg'],
    ['Where are the ski goggles?', 'Ski goggles in the loft', 'Goggles are in the garage now'],
    ['What day is bin collection?', 'Bin collection on Monday', 'Bins go out on Wednesday'],
    ['Where is the ladder?', 'Ladder in the shed', 'Tom borrowed the ladder'],
    ['Who has the spare key?', 'Spare key under the pot', 'Spare key is with Ilse'],
    ['Wo ist der Pass?', 'Pass liegt im Safe', 'Pass liegt in der Schublade'],
  ])('a reworded update answers "%s"', async (question, older, newer) => {
    expect(await recallTexts(question, [older, newer])).toMatchObject({
      sources: [newer],
      earlier: [older],
    })
  })

  test.each([
    [
      'has another modifier',
      'Where are the ski goggles?',
      'Ski goggles in the loft',
      'Swimming goggles in the bag',
    ],
    [
      'has another head noun',
      'Where is the drill?',
      'Drill is on the shelf',
      'Drill bits in the jar',
    ],
    [
      'names it as a location',
      'Where is the toolbox?',
      'Toolbox is under the stairs',
      'Pliers are in the toolbox',
    ],
    [
      'shares only the verb',
      'Where did I plant the fig?',
      'Planted the fig by the wall',
      'Planted garlic in the new bed',
    ],
    ['has another owner', 'What size of shoes does Noor wear?', 'Noor shoes 32', 'Ilse shoes 28'],
    ['announces another code', 'What is the garage code?', 'Garage code 4471', 'New gym code 5521'],
    [
      'states no place',
      'Where is the hamster food?',
      'Hamster food under the sink',
      'Bought hamster food',
    ],
    [
      'states no number',
      'What size is the air filter?',
      'Air filter 16x25',
      'Changed the air filter',
    ],
  ])('a newer memory that %s is no update', async (_case, question, older, newer) => {
    expect(await recallTexts(question, [older, newer])).toMatchObject({
      sources: [older],
      earlier: [],
    })
  })

  test('a newer photo whose text has only a part of the question is no update', async () => {
    const note = 'Wifi password at the cottage: heron-4471'
    const label = { hasPhoto: true, photoText: 'Wi-Fi name\nHub-7F2A\nPassword\notter-4821' }

    expect((await recallTexts('cottage wifi password', [note, label])).sources).toEqual([note])
  })

  test('the last of a chain of replacements leads, whatever their dates', async () => {
    const [firstId, secondId] = [randomUUID(), randomUUID()]
    const memories = [
      { text: 'Loft', replacesId: secondId },
      { id: secondId, text: 'Shed', replacesId: firstId },
      { id: firstId, text: 'Tent in the garage' },
    ]

    expect(await recallTexts('Where is the tent?', memories)).toMatchObject({
      sources: ['Loft'],
      earlier: ['Shed', 'Tent in the garage'],
    })
  })

  test('a cycle of replacements still has an answer', async () => {
    const [firstId, secondId] = [randomUUID(), randomUUID()]
    const memories = [
      { id: firstId, text: 'Tent in the garage', replacesId: secondId },
      { id: secondId, text: 'Tent in the shed', replacesId: firstId },
    ]

    expect((await recallTexts('Where is the tent?', memories)).sources).toHaveLength(1)
  })
})

describe('parking', () => {
  test.each([
    ['Where is my car?', 'Car is on Mill Lane', 'Parked on level 2'],
    ['Where did I park?', 'Parked on level 2', 'Left the car on Mill Lane'],
    ['Where did I park the car?', 'Parked the car on Mill Lane', 'Parked level 3 row F'],
    ["Where's the car parked?", 'Car parked on Mill Lane', 'Parking: pillar 27'],
    ['¿Dónde está el coche?', 'El coche está en la calle Mayor', 'Aparqué en la planta 3'],
    ['Wo steht das Auto?', 'Auto steht in der Goethestraße', 'Am Bahnhof geparkt'],
    ['Où est la voiture ?', 'Voiture devant la poste', 'Garé au niveau 3'],
  ])('either wording supersedes the other for "%s"', async (question, older, newer) => {
    expect(await recallTexts(question, [older, newer])).toMatchObject({
      sources: [newer],
      earlier: [older],
    })
  })

  test.each([
    ['Where is my car?', 'Parked the bike at the station'],
    ['Where is my car?', 'Car insurance is in the red folder'],
    ['Where is my car?', 'Sunglasses are in the car'],
    ['Where is my car?', 'Parking permit is in the drawer'],
    ['Where did I park?', 'Washed the car on Sunday'],
    ['Where did I park?', 'Picnic in the park'],
  ])('"%s" ignores the newer "%s"', async (question, newer) => {
    const { sources } = await recallTexts(question, ['Parked on level 2', newer])

    expect(sources).toEqual(['Parked on level 2'])
  })

  test('a parking note does not answer for another vehicle', async () => {
    const memories = ['Parked the bike at the station', 'Parked on level 2']

    expect((await recallTexts('Where did I park the bike?', memories)).sources).toEqual([
      'Parked the bike at the station',
    ])
  })
})

describe('time', () => {
  const readings = [
    { text: 'Meter reading 100', createdAt: '2025-11-01T10:00:00.000Z' },
    { text: 'Meter reading 200', createdAt: '2026-03-01T02:00:00.000Z' },
    { text: 'Meter reading 300', createdAt: '2026-09-01T10:00:00.000Z' },
  ]

  test.each([
    ['What was the meter reading the first time?', ['Meter reading 100']],
    ['What was the meter reading last time?', ['Meter reading 300']],
    ['What was the meter reading in March?', ['Meter reading 200']],
    ['What was the meter reading in June?', []],
  ])('%s', async (question, expectedTexts) => {
    expect((await recallTexts(question, readings)).sources).toEqual(expectedTexts)
  })

  test("a date phrase is read in the user's time zone", async () => {
    const { sources } = await recallTexts('Meter reading in February', readings, 'America/Denver')

    expect(sources).toEqual(['Meter reading 200'])
  })

  test('a date is also found in the text of a memory', async () => {
    const { sources } = await recallTexts('What is on 20 January?', ['Dentist 20 January', 'Tent'])

    expect(sources).toEqual(['Dentist 20 January'])
  })
})

describe('candidates', () => {
  const createNotes = (text: string, length: number) => Array.from({ length }, () => text)

  test('are the best 30 matches and the 10 most recent memories', async () => {
    const { candidates } = await recallTexts('Box?', [
      ...createNotes('box', 50),
      ...createNotes('bag', 20),
    ])

    expect(candidates).toEqual([...createNotes('box', 30), ...createNotes('bag', 10)])
  })

  test('include an old memory that alone combines two common words', async () => {
    const memories = ['red box', ...createNotes('red bag', 60), ...createNotes('tan box', 60)]

    expect((await recallTexts('Where is the red box?', memories)).sources).toEqual(['red box'])
  })

  test('include a memory that was saved right after a match', async () => {
    const memories = [
      { text: 'Boiler service today', createdAt: '2024-05-01T10:00:00.000Z' },
      { text: 'He says the valve is worn', createdAt: '2024-05-01T10:01:00.000Z' },
      ...createNotes('bag', 20),
    ]

    expect((await recallTexts('Boiler?', memories)).candidates[1]).toBe('He says the valve is worn')
  })
})
