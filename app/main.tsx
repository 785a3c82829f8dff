import { createDevice } from './src/device/createDevice'
import { addMonitoring } from './src/monitoring/addMonitoring'
import { startApp } from './src/startApp'

startApp(addMonitoring(createDevice()))
