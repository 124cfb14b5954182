export { ApprovalStatus as default } from '@/components/entry/ApprovalStatus';
