import type { PropsWithChildren } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { Page } from '@/components/shell/page';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useUnsavedGuard } from '@/components/ui/use-unsaved-guard';
import { phoneAsTyped } from '@/lib/phone';
import { useConfig } from '@/services/config';
import { useOnline } from '@/services/connectivity';
import { BirthDateField } from './birth-date-field';
import { useProfileForm } from './use-profile-form';

interface ProfileFormProps extends PropsWithChildren {
  title: string;
  intro?: string;
  back: string | false;
  /** Makes the birth date required. */
  needsAge?: boolean;
  onSaved: () => void;
}

export function ProfileForm({
  title,
  intro,
  back,
  needsAge = false,
  onSaved,
  children,
}: ProfileFormProps) {
  const { country, examplePhone } = useConfig();
  const isOnline = useOnline();
  const form = useProfileForm(needsAge);
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { discardSheet, allowLeaving } = useUnsavedGuard(isDirty);

  const save = () =>
    form.save(() => {
      allowLeaving();
      onSaved();
    });

  const footer = (
    <>
      {form.error ? <Notice tone="danger" title={form.error} /> : null}
      <Button
        size="large"
        label="Save"
        busy={form.busy}
        disabledReason={isOnline ? null : "You can save once you're back online."}
        onPress={save}
      />
    </>
  );

  return (
    <Page title={title} back={back} footer={footer}>
      {intro ? <Text color="muted">{intro}</Text> : null}
      <Card className="gap-4">
        <FormField
          control={control}
          name="name"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <Controller
          control={control}
          name="phone"
          render={({ field: { value, onChange, onBlur, ref }, fieldState }) => (
            <Field
              ref={ref}
              label="Phone number"
              inputMode="tel"
              autoComplete="tel"
              hint={`For your agent to call${examplePhone ? `, such as ${examplePhone}` : ''}.`}
              error={fieldState.error?.message}
              value={value}
              onChangeText={(typed) => onChange(phoneAsTyped(value, typed, country))}
              onBlur={onBlur}
              onSubmitEditing={save}
            />
          )}
        />
        <Controller
          control={control}
          name="dateOfBirth"
          render={({ field, fieldState }) => (
            <BirthDateField
              value={field.value}
              onChange={field.onChange}
              onSubmit={save}
              autoFocus={needsAge}
              hint={
                needsAge
                  ? 'Needed for alcohol and other age-restricted items.'
                  : 'Optional. Needed only for alcohol and other age-restricted items.'
              }
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
      {children}
      {discardSheet}
    </Page>
  );
}
