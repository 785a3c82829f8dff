export { PhotoBatchScreen as default } from '../../../screens/photoBatch/PhotoBatchScreen'
