import { canValidate } from '@ptarmigan/domain/harvests/credentialUse';
import { formatHarvestDate } from '@ptarmigan/domain/harvests/formatHarvest';
import { listOmittedPermits } from '@ptarmigan/domain/harvests/formDefaults';
import { listNamedCredentials } from '@ptarmigan/domain/harvests/validateHarvest';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { HarvestFormState } from '@/hooks/useHarvestForm';

import { ConfirmButton } from './ConfirmButton';
import { SummaryList } from './SummaryList';
import { useSummaryRows } from './useSummaryRows';

/** Shows the whole report before it becomes final. */
export function ReviewDialog({ form }: { form: HarvestFormState }): ReactNode {
  const { fields, context } = form;
  const rows = useSummaryRows(fields);
  const unvalidatedNames = listNamedCredentials(fields, context)
    .filter((credential) => canValidate(credential, fields.date ?? context.today))
    .map(({ type }) => type)
    .join(' and ');

  return (
    <Dialog
      visible
      title="Submit this report?"
      dismissLabel="Keep editing"
      onDismiss={form.cancelReview}
    >
      <SummaryList rows={rows} />
      {listOmittedPermits(fields, context).map(({ id, type }) => (
        <Banner key={id} kind="warning" message={`${type} is not on this report.`} />
      ))}
      <Text variant="detail" color="supporting">
        {unvalidatedNames &&
          `This also validates ${unvalidatedNames} for ${formatHarvestDate(fields)}. `}
        It cannot be changed afterwards.
      </Text>
      <ConfirmButton label="Submit report" onPress={form.submitHarvest} />
    </Dialog>
  );
}
