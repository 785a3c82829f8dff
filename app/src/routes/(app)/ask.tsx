export { AskScreen as default } from '../../screens/ask/AskScreen'
