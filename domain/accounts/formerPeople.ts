import * as v from 'valibot';

import { personSchema } from './person';

const identitySchema = v.pick(personSchema, ['customerId', 'name', 'dob']);
type Identity = v.InferOutput<typeof identitySchema>;

/** A person whom the account carried at an earlier synchronization, and no longer does. */
export const formerPersonSchema = v.object({
  ...identitySchema.entries,
  /** False if the server knows of no removal, which means that its database was restored. */
  isRemoved: v.boolean(),
});
export type FormerPerson = v.InferOutput<typeof formerPersonSchema>;

// A record that is started again after a restore has a new id.
function isSamePerson(left: Identity, right: Identity): boolean {
  return (
    left.customerId === right.customerId || (left.name === right.name && left.dob === right.dob)
  );
}

/** Returns those of `knownPeople` who are not among `currentPeople`. */
export function listFormerPeople(
  knownPeople: Identity[],
  currentPeople: Identity[],
  removedCustomerIds: string[],
): FormerPerson[] {
  return knownPeople
    .filter((known) => !currentPeople.some((current) => isSamePerson(known, current)))
    .map(({ customerId, name, dob }) => ({
      customerId,
      name,
      dob,
      isRemoved: removedCustomerIds.includes(customerId),
    }));
}
