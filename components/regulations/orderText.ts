import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import { hasOrderStarted, type OrderEffect } from '@ptarmigan/domain/regulations/emergencyOrders';
import type { EmergencyOrder } from '@ptarmigan/domain/regulations/regulation';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

import { capitalizeText } from './huntText';

interface OrderAppearance {
  title: string;
  tone: Tone;
  icon: IconName;
}

export const ORDER_APPEARANCES: Record<EmergencyOrder['action'], OrderAppearance> = {
  closure: { title: 'Emergency closure', tone: 'red', icon: 'alert-octagon-outline' },
  opening: { title: 'Emergency opening', tone: 'blue', icon: 'bullhorn-outline' },
};

function formatTimestamp(timestamp: string): string {
  return formatAlaskaDateTime(new Date(timestamp));
}

/** Example: `Caribou · RC867 · Units 20B, 20E`. */
export function describeOrderScope({ species, huntCodes, areas }: EmergencyOrder): string {
  const parts = [
    capitalizeText(species.join(', ')),
    huntCodes.join(', '),
    areas.length > 0 ? `${areas.length === 1 ? 'Unit' : 'Units'} ${areas.join(', ')}` : '',
  ].filter((part) => part !== '');
  return parts.length > 0 ? parts.join(' · ') : 'Statewide';
}

export function describeOrderTimes({ startsAt, endsAt }: EmergencyOrder): string {
  const end = endsAt === null ? 'further notice' : formatTimestamp(endsAt);
  return `From ${formatTimestamp(startsAt)} until ${end}`;
}

/** One line for a hunt's card, which may be read after its order has scrolled out of view. */
export function describeOrderEffect({ order, isCertain }: OrderEffect, now: Date): string {
  const isClosure = order.action === 'closure';
  const hasStarted = hasOrderStarted(order, now);
  if (!isCertain) {
    const effect = isClosure ? 'closes some of these hunts' : 'may apply to this hunt';
    const start = hasStarted ? '' : ` from ${formatTimestamp(order.startsAt)}`;
    return `Order ${order.number} ${effect}${start}`;
  }
  const name = `${isClosure ? 'Closure' : 'Opening'} ${order.number}`;
  if (!hasStarted) return `${name} starts ${formatTimestamp(order.startsAt)}`;
  return order.endsAt === null
    ? `${name} is in force`
    : `${name} ends ${formatTimestamp(order.endsAt)}`;
}
