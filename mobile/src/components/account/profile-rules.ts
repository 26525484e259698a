import { birthDateFault, profileChangesSchema, type User } from '@home-delivery/core';
import { INVALID_PHONE, toE164 } from '@home-delivery/core/phone';
import { z } from 'zod';
import { showPhone } from '@/lib/phone';

const { name, phone, dateOfBirth } = profileChangesSchema.required().shape;

const typedDate = z.object({ day: z.string(), month: z.string(), year: z.string() });
export type TypedDate = z.output<typeof typedDate>;

function toIsoDate({ day, month, year }: TypedDate, context: z.RefinementCtx) {
  if (!day && !month && !year) return null;
  if (!day || !month || year.length < 4)
    context.addIssue('Enter the day, the month and a four-digit year');
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** From what is typed to what is sent, by the same rules as the server's. */
export function profileFormSchema(rules: { country: string; today: string; needsAge: boolean }) {
  return z.object({
    name,
    phone: phone.transform((typed) => toE164(typed, rules.country)).pipe(z.string(INVALID_PHONE)),
    dateOfBirth: typedDate
      .transform(toIsoDate)
      .pipe(dateOfBirth)
      .superRefine((date, context) => {
        const fault = date
          ? birthDateFault(date, rules.today)
          : rules.needsAge && 'Enter your date of birth';
        if (fault) context.addIssue(fault);
      }),
  });
}
type TypedProfile = z.input<ReturnType<typeof profileFormSchema>>;

export function asTyped(user: User): TypedProfile {
  const [year = '', month = '', day = ''] = user.dateOfBirth?.split('-') ?? [];
  return { name: user.name, phone: showPhone(user.phone), dateOfBirth: { day, month, year } };
}
