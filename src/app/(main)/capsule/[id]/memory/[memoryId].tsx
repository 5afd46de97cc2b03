export { ViewerScreen as default } from '@/components/viewer/ViewerScreen';
