export { OwnProducts as default } from '@/components/vendor/OwnProducts';
