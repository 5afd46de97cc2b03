export { CapsuleSettingsScreen as default } from '@/components/capsule/CapsuleSettingsScreen';
