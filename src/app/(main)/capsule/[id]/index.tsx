export { CapsuleScreen as default } from '@/components/capsule/CapsuleScreen';
