import { createDevice } from '@memory-companion/app/device/createDevice'
import { startApp } from '@memory-companion/app/startApp'
import { addFakePurchases } from './purchases/addFakePurchases'
import { addFakePush } from './push/addFakePush'

startApp(addFakePurchases(addFakePush(createDevice())))
