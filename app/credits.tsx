export { CreditsScreen as default } from '@/components/more/CreditsScreen';
