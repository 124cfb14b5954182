export { ApiError, errorMessage, offlineError } from './api-error';
export {
  type ApiInput,
  failures,
  request,
  type RequestInput,
  type RequestOptions,
  send,
} from './request';
export { photoSource, serverAddress } from './server-address';
