import type { RouteReply } from '@marketplace/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { type ApiError, errorMessage, offlineError, type RequestInput, send } from '@/lib/api';
import { isOnline } from '@/lib/network';
import type { ActionKey } from '@/lib/query/client';
import { refreshAfter, showReply } from '@/lib/query/refresh';
import { randomId } from '@/lib/random-id';
import { showToast } from '@/stores/overlays';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

interface ActionOptions<Key extends ActionKey, Values extends FieldValues> {
  /** Gets the server's messages on its fields of the same names. */
  form?: Form<Values>;
  onSuccess?: (reply: RouteReply<Key>, input: RequestInput<Key>) => unknown;
  onError?: (error: ApiError, input: RequestInput<Key>) => unknown;
}

export type ApiAction<Key extends ActionKey> = UseMutationResult<
  RouteReply<Key>,
  ApiError,
  RequestInput<Key>
> & {
  /** The error, unless the form's fields already show it. */
  formError: ApiError | null;
};

/** The server's messages that belong to this form's fields. `under` is the form's place in the body. */
function fieldErrors<Values extends FieldValues>(
  form: Form<Values>,
  error: ApiError,
  under = '',
): [name: Path<Values>, message: string][] {
  return Object.entries(error.fields ?? {})
    .filter(([path]) => path.startsWith(under))
    .map(([path, message]): [Path<Values>, string] => [
      path.slice(under.length) as Path<Values>,
      message,
    ])
    .filter(([name]) => form.getValues(name) !== undefined);
}

export function markFields<Values extends FieldValues>(
  form: Form<Values>,
  error: ApiError,
  under?: string,
): boolean {
  const errors = fieldErrors(form, error, under);
  errors.forEach(([name, message], index) =>
    form.setError(name, { message }, { shouldFocus: index === 0 }),
  );
  return errors.length > 0;
}

/** An `onError` for an action that has no form to show its failure in. */
export function toastError(error: unknown): void {
  showToast({ message: errorMessage(error), tone: 'danger' });
}

/**
 * A write. It fails at once when offline, and refreshes whatever it may have changed. The same
 * input keeps its retry key until it succeeds, so trying again after a time-out acts only once.
 */
export function useApiAction<Key extends ActionKey, Values extends FieldValues = FieldValues>(
  key: Key,
  { form, onSuccess, onError }: ActionOptions<Key, Values> = {},
): ApiAction<Key> {
  const retryKeys = useRef(new Map<string, string>());

  const action = useMutation({
    mutationFn: async (input: RequestInput<Key>) => {
      if (!isOnline()) throw offlineError();
      const attempt = JSON.stringify(input);
      const retryKey = input.retryKey ?? retryKeys.current.get(attempt) ?? randomId();
      retryKeys.current.set(attempt, retryKey);
      const reply = await send(key, { ...input, retryKey });
      retryKeys.current.delete(attempt);
      return reply;
    },
    onSuccess: (reply, input) => {
      showReply(key, (input as { params?: unknown }).params, reply);
      refreshAfter(key);
      return onSuccess?.(reply, input);
    },
    onError: (error, input) => {
      // A refusal often means that the screen is out of date, and a time-out may have succeeded.
      if (error.code !== 'invalid') refreshAfter(key);
      if (form) markFields(form, error);
      return onError?.(error, input);
    },
  });
  const { error } = action;
  const onFields = form && error && fieldErrors(form, error).length > 0;
  return { ...action, formError: onFields ? null : error };
}
