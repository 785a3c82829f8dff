export { preserveLinkFragment as redirectSystemPath } from '../shell/preserveLinkFragment'
