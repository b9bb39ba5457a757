export { HuntScreen as default } from '@/components/regulations/HuntScreen';
