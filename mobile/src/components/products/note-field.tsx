import { MAX_ORDER_NOTE_LENGTH, text } from '@home-delivery/core';
import { Field, type FieldProps } from '@/components/ui/field';

const noteSchema = text(MAX_ORDER_NOTE_LENGTH);

/** The note as checkout will read it, or why it would refuse it. */
export function readNote(typed: string) {
  const { data = '', error } = noteSchema.safeParse(typed);
  return { note: data, error: error?.issues[0]?.message };
}

/** A note for the store, on a line or on its whole order. */
export function NoteField(field: FieldProps & { value: string }) {
  return (
    <Field
      multiline
      counter={MAX_ORDER_NOTE_LENGTH}
      hint="The store can't always follow a note. For an allergy, call first."
      error={readNote(field.value).error}
      {...field}
    />
  );
}
