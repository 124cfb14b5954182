export { StoreProfile as default } from '@/components/store-profile/StoreProfile';
