export { Registration as default } from '@/components/entry/Registration';
