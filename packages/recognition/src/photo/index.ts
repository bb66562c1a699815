export { recognizePhoto } from './recognize-photo';
