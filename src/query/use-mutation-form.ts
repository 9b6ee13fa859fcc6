import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, getErrorMessage } from '@/api/errors';

type Options<Values extends FieldValues, Result> = {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  mutation: UseMutationResult<Result, Error, NoInfer<Values>>;
  /** Not called if the form unmounts before the response arrives. */
  onSuccess?: (result: Result) => void;
};

/** A form that submits to a mutation and shows each of the server's messages beside its field. */
export function useMutationForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  mutation,
  onSuccess,
}: Options<Values, Result>) {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });

  function showServerError(error: Error) {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([name]) => name in defaultValues,
    );
    if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
    for (const [name, message] of fieldErrors) {
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    }
  }

  function submitForm() {
    // The keyboard's return key stays active while the button shows its spinner.
    if (mutation.isPending) return;
    void form.handleSubmit((values) =>
      mutation.mutate(values, { onSuccess, onError: showServerError }),
    )();
  }

  return {
    control: form.control,
    focusField: form.setFocus,
    submitForm,
    isSubmitting: mutation.isPending,
    /** The message of a failure that belongs to no field. */
    errorMessage: form.formState.errors.root?.message,
  };
}
