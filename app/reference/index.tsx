export { ReferenceScreen as default } from '@/components/reference/ReferenceScreen';
