import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, type DefaultValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

type Values = Record<string, string>;

interface AccountForm<Fields extends Values> {
  control: Control<Fields, unknown, Fields>;
  submit(): void;
  focus(name: keyof Fields & string): void;
  isBusy: boolean;
  /** Why the last try failed. What was typed stays. */
  failure: unknown;
}

export function useAccountForm<Fields extends Values>(
  schema: z.ZodType<Fields, Fields>,
  initial: NoInfer<Fields>,
  send: (values: Fields) => Promise<void>,
): AccountForm<Fields> {
  const [failure, setFailure] = useState<unknown>();
  const { control, handleSubmit, formState, setFocus } = useForm<Fields, unknown, Fields>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Fields>,
  });
  const isBusy = formState.isSubmitting;
  return {
    control,
    isBusy,
    failure,
    focus: setFocus as AccountForm<Fields>['focus'],
    submit() {
      if (isBusy) return;
      setFailure(undefined);
      void handleSubmit((values) => send(values).catch(setFailure))();
    },
  };
}
