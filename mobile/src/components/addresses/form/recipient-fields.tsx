import { useWatch } from 'react-hook-form';
import { FormField } from '@/components/ui/form-field';
import { Switch } from '@/components/ui/toggles';
import { useConfig } from '@/services/config';
import { type AddressFormApi, fill } from './values';

/** Who the agent asks for and calls, when that is not the customer. */
export function RecipientFields({ form }: { form: AddressFormApi }) {
  const { control } = form;
  const { examplePhone } = useConfig();
  const hasRecipient = Boolean(useWatch({ control, name: 'recipient' }));

  return (
    <>
      <Switch
        title="Someone else receives it"
        checked={hasRecipient}
        onChange={(isOn) => fill(form, 'recipient', isOn ? { name: '', phone: '' } : null)}
      />
      {hasRecipient && (
        <>
          <FormField
            control={control}
            name="recipient.name"
            label="Recipient's name"
            autoComplete="off"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('recipient.phone')}
          />
          <FormField
            control={control}
            name="recipient.phone"
            label="Recipient's phone"
            placeholder={examplePhone ?? undefined}
            hint="The agent calls them. Age-restricted and prescription items go only to you."
            inputMode="tel"
            autoComplete="off"
          />
        </>
      )}
    </>
  );
}
