export { NewCapsuleScreen as default } from '@/components/capsule/NewCapsuleScreen';
