export { RestoreScreen as default } from '@/components/account/RestoreScreen';
