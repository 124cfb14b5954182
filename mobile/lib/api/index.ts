export { ApiError, errorMessage, offlineError } from './api-error';
export { type ApiInput, failures, request, type RequestInput, send } from './request';
export { photoSource, serverAddress } from './server-address';
