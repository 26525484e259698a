import { ApiError, type ProfileChanges } from '@home-delivery/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useFormChanges } from '@/hooks/use-form-changes';
import { now } from '@/lib/clock';
import { calendarDate } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { updateMe, useMe } from '@/services/account';
import { errorMessage } from '@/services/api';
import { useConfig } from '@/services/config';
import { asTyped, profileFormSchema } from './profile-rules';

const FIELDS = ['name', 'phone', 'dateOfBirth'] as const;

/** The first of the form's fields that the server refused. */
function fieldFault(error: unknown) {
  const faults = error instanceof ApiError ? (error.problem.errors ?? []) : [];
  return faults.flatMap(({ pointer, detail }) =>
    FIELDS.filter((name) => pointer.endsWith(`/${name}`)).map((name) => ({ name, detail })),
  )[0];
}

export function useProfileForm(needsAge: boolean) {
  const { country } = useConfig();
  const me = useMe();
  const form = useForm({
    defaultValues: asTyped(me),
    resolver: zodResolver(profileFormSchema({ country, today: calendarDate(now()), needsAge })),
  });

  const changesIn = useFormChanges<ProfileChanges>(me);
  const saving = useMutation({
    mutationFn: (values: ProfileChanges) => updateMe(changesIn(values)),
    onError(error) {
      const fault = fieldFault(error);
      if (fault) form.setError(fault.name, { message: fault.detail });
    },
  });

  function save(onSaved: () => void) {
    void form.handleSubmit((values) =>
      saving.mutate(values, {
        onSuccess() {
          haptics.success();
          onSaved();
        },
      }),
    )();
  }

  return {
    control: form.control,
    setFocus: form.setFocus,
    save,
    busy: saving.isPending,
    /** A failure that belongs to no field. */
    error: saving.error && !fieldFault(saving.error) ? errorMessage(saving.error) : null,
  };
}
