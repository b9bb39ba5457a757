import type { Residency } from '../accounts/user';
import type { Privilege } from './product';

/** Says why someone of this age needs no document for `privilege`, or returns null. */
export function findAgeExemption(
  privilege: Privilege,
  residency: Residency,
  age: number,
): string | null {
  const isFishing = privilege === 'fishing' || privilege === 'kingSalmon';
  // AS 16.05.400(a), and AS 16.05.340(a)(23) and (24) for the stamp.
  if (residency !== 'resident') {
    return isFishing && age < 16 ? 'Nonresidents under 16 need no licence or stamp to fish.' : null;
  }
  if (privilege !== 'crew' && age < 18) {
    return 'Residents under 18 need no licence or stamp to hunt, trap or fish.';
  }
  if (privilege === 'kingSalmon' && age >= 60) {
    return 'Residents who are 60 or older need no king salmon stamp.';
  }
  return null;
}
