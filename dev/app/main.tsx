import { createDevice } from '@memory-companion/app/device/createDevice'
import { startApp } from '@memory-companion/app/startApp'
import { addFakePush } from './push/addFakePush'

startApp(addFakePush(createDevice()))
