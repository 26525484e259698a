import { ApiError } from '@home-delivery/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useConfig } from '@/hooks/use-config';
import { useMe } from '@/hooks/use-me';
import { now } from '@/lib/clock';
import { calendarDate } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { updateMe } from '@/services/account';
import { errorMessage } from '@/services/api';
import { asTyped, profileFormSchema } from './profile-rules';

const FIELDS = ['name', 'phone', 'dateOfBirth'] as const;

export function useProfileForm(needsAge: boolean) {
  const { country } = useConfig();
  const form = useForm({
    defaultValues: asTyped(useMe()),
    resolver: zodResolver(profileFormSchema({ country, today: calendarDate(now()), needsAge })),
  });

  function showRefusal(error: unknown) {
    const faults = error instanceof ApiError ? (error.problem.errors ?? []) : [];
    for (const name of FIELDS) {
      const fault = faults.find(({ pointer }) => pointer.endsWith(`/${name}`));
      if (!fault) continue;
      form.setError(name, { message: fault.detail });
      return;
    }
    form.setError('root', { message: errorMessage(error) });
  }

  function save(onSaved: () => void) {
    void form.handleSubmit(async (changes) => {
      try {
        await updateMe(changes);
      } catch (error) {
        showRefusal(error);
        return;
      }
      haptics.success();
      onSaved();
    })();
  }

  return { control: form.control, setFocus: form.setFocus, save };
}
