export { buildProduction as default } from './buildProduction'
