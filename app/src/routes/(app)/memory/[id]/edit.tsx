export { EditMemoryScreen as default } from '../../../../screens/memory/EditMemoryScreen'
