export {
  SignedInLayout as default,
  signedInRouteSettings as unstable_settings,
} from '../../shell/SignedInLayout'
