export { FishingScreen as default } from '@/components/regulations/FishingScreen';
