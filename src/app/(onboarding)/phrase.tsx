export { PhraseScreen as default } from '@/components/account/PhraseScreen';
