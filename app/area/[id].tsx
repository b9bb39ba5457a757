export { AreaScreen as default } from '@/components/regulations/AreaScreen';
