export { SpecialAreaScreen as default } from '@/components/regulations/SpecialAreaScreen';
