export { JoinScreen as default } from '@/components/join/JoinScreen';
