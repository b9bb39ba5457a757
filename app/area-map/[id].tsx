export { AreaMapScreen as default } from '@/components/map/AreaMapScreen';
