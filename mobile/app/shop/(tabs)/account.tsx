export { CustomerAccount as default } from '@/components/account/CustomerAccount';
