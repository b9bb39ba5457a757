import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type * as v from 'valibot';

import { ApiError } from '@/services/api/errors';

import { useAsyncAction } from './useAsyncAction';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  /** The domain schema that the server validates the same request with. */
  schema: v.GenericSchema<Input, Output>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  onSubmit: (values: Output) => Promise<void>;
}

interface SchemaForm<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  submitForm: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no single field. */
  errorMessage: string | null;
}

export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const { control, handleSubmit, setError } = useForm<Input, unknown, Output>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {});
      const ownFieldErrors = fieldErrors.filter(([name]) => name in defaultValues);
      if (ownFieldErrors.length === 0) throw error;
      for (const [name, message] of ownFieldErrors) setError(name as Path<Input>, { message });
    }
  }

  const { runAction, isRunning, errorMessage } = useAsyncAction(handleSubmit(submitValues));
  return { control, submitForm: runAction, isSubmitting: isRunning, errorMessage };
}
