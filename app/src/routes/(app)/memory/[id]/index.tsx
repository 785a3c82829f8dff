export { MemoryScreen as default } from '../../../../screens/memory/MemoryScreen'
