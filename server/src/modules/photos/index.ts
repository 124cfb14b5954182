export { checkOwnPhotos } from './ownership';
