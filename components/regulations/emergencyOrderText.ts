import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import {
  describeEffectLimits,
  type EmergencyOrderEffect,
} from '@ptarmigan/domain/regulations/emergencyOrderEffects';
import {
  formatZones,
  hasEmergencyOrderStarted,
} from '@ptarmigan/domain/regulations/emergencyOrders';
import type { Hunt } from '@ptarmigan/domain/regulations/huntStatus';
import { STATEWIDE_AREA, type EmergencyOrder } from '@ptarmigan/domain/regulations/regulation';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

import { capitalizeText, HUNT_RESIDENCY_LABELS } from './huntText';

interface Appearance {
  title: string;
  tone: Tone;
  icon: IconName;
}

export const EMERGENCY_ORDER_APPEARANCES: Record<EmergencyOrder['action'], Appearance> = {
  closure: { title: 'Emergency closure', tone: 'red', icon: 'alert-octagon-outline' },
  opening: { title: 'Emergency opening', tone: 'blue', icon: 'bullhorn-outline' },
  notice: { title: 'Emergency notice', tone: 'amber', icon: 'information-outline' },
  unknown: { title: 'Emergency order', tone: 'amber', icon: 'alert-outline' },
};

function formatTimestamp(timestamp: string): string {
  return formatAlaskaDateTime(new Date(timestamp));
}

function formatAreas({ areas, huntCodes }: EmergencyOrder): string | null {
  if (areas.length === 0 && huntCodes.length > 0) return null;
  if (areas.length === 0 || areas.includes(STATEWIDE_AREA)) return 'Statewide';
  return `${areas.length === 1 ? 'Unit' : 'Units'} ${areas.join(', ')}`;
}

/** Example: `Caribou · RC867 · Units 20B, 20E · Zone 1 · Nonresidents`. */
export function describeEmergencyOrderScope(emergencyOrder: EmergencyOrder): string {
  const { species, huntCodes, permitKinds, zones, part, residency } = emergencyOrder;
  const parts = [
    capitalizeText(species.join(', ')),
    huntCodes.join(', '),
    capitalizeText(permitKinds.join(', ')),
    formatAreas(emergencyOrder),
    zones.length > 0 && formatZones(zones),
    part,
    residency && HUNT_RESIDENCY_LABELS[residency],
  ];
  return parts.filter(Boolean).join(' · ');
}

/** The line below an order's text. */
export function describeEmergencyOrderTerms(emergencyOrder: EmergencyOrder): string {
  const { number, action, startsAt, endsAt } = emergencyOrder;
  if (action === 'unknown') return `Order ${number} · Update the app to see what it changes`;
  const end = endsAt === null ? 'further notice' : formatTimestamp(endsAt);
  const scope = describeEmergencyOrderScope(emergencyOrder);
  return `Order ${number} · ${scope} · From ${formatTimestamp(startsAt)} until ${end}`;
}

function describeNextChange(emergencyOrder: EmergencyOrder, now: Date): string {
  const { startsAt, endsAt } = emergencyOrder;
  if (!hasEmergencyOrderStarted(emergencyOrder, now)) return `starts ${formatTimestamp(startsAt)}`;
  return endsAt === null ? 'is in force' : `ends ${formatTimestamp(endsAt)}`;
}

/** One line for a hunt's card, which may be read after its order has scrolled out of view. */
export function describeEffect(effect: EmergencyOrderEffect, hunt: Hunt, now: Date): string {
  const { emergencyOrder, isCertain } = effect;
  const { number, action, startsAt, bagLimit } = emergencyOrder;
  if (!isCertain) {
    const hasStarted = hasEmergencyOrderStarted(emergencyOrder, now);
    const start = hasStarted ? '' : ` from ${formatTimestamp(startsAt)}`;
    return `Order ${number} may apply to this hunt${start}`;
  }
  const limits = describeEffectLimits(effect, hunt.entry);
  const name = `${capitalizeText(action)} ${number}${limits === null ? '' : ` (${limits})`}`;
  const line = `${name} ${describeNextChange(emergencyOrder, now)}`;
  return bagLimit === null || bagLimit === hunt.bagLimit ? line : `${line}. Bag limit: ${bagLimit}`;
}
