import { router } from 'expo-router';

export function openHuntFinder(): void {
  router.navigate('/find-hunt');
}
