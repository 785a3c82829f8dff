import { createDevice } from './src/device/createDevice'
import { startApp } from './src/startApp'

startApp(createDevice())
