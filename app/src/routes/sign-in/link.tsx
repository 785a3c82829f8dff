export { SignInLinkScreen as default } from '../../screens/signIn/SignInLinkScreen'
