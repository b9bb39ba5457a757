export { FinderScreen as default } from '@/components/finder/FinderScreen';
