import { listOmittedPermits } from '@ptarmigan/domain/harvests/formDefaults';
import { findCredential, isReportedSingly } from '@ptarmigan/domain/harvests/validateHarvest';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { HarvestFormState } from '@/hooks/useHarvestForm';

/** As soon as the animal is known, names the permits under which it might have been taken. */
export function CredentialNotices({ form }: { form: HarvestFormState }): ReactNode {
  const { fields, context, changeFields } = form;
  const credential = findCredential(context, fields.credentialId);
  const isHuntKnown = credential?.kind === 'permit' || Boolean(credential?.validation);

  return (
    <>
      {listOmittedPermits(fields, context).map(({ id, type }) => (
        <Banner
          key={id}
          kind="warning"
          title={type}
          message="Was this animal taken in that hunt?"
          action={{ label: 'Use permit', onPress: () => changeFields({ credentialId: id }) }}
        />
      ))}
      {isReportedSingly(fields.species) && !isHuntKnown && (
        <Banner
          kind="info"
          title="On a drawing permit?"
          message="Report to the agency as your paper permit says. A report from this app does not count for it."
        />
      )}
    </>
  );
}
