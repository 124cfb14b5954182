export { customerWithPhone, STAND_IN_CODE } from './codes';
export { hashPassword, resetPassword } from './passwords';
export { mountAccounts } from './routes';
export { createVendor } from './stores';
