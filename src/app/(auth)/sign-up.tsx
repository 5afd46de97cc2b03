export { SignUpScreen as default } from '@/components/account/SignUpScreen';
