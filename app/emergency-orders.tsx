export { EmergencyOrdersScreen as default } from '@/components/regulations/EmergencyOrdersScreen';
