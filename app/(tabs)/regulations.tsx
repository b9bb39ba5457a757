export { RegulationsScreen as default } from '@/components/regulations/RegulationsScreen';
