export { ActivityScreen as default } from '@/components/capsule/ActivityScreen';
