export { GuideScreen as default } from '@/components/species/GuideScreen';
