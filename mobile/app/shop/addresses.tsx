export { AddressBook as default } from '@/components/addresses/AddressBook';
