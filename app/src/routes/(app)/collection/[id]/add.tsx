export { AddMemoriesScreen as default } from '../../../../screens/collections/AddMemoriesScreen'
