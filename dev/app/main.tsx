import { createDevice } from '@memory-companion/app/device/createDevice'
import { startApp } from '@memory-companion/app/startApp'

startApp(createDevice())
