import { useRef } from 'react';

/**
 * Gives a function from a form's values to those worth sending, so that a save never undoes what
 * another device changed meanwhile. The fields in `together` go all or not at all.
 */
export function useFormChanges<Values extends object>(
  saved: Values | undefined,
  together: readonly (keyof Values)[] = [],
) {
  const opened = useRef(saved);
  // A field that was sent once is sent again, since a save with no reply may have gone through.
  const sent = useRef(new Set<keyof Values>());

  return (values: Partial<Values>) => {
    const changes: Partial<Values> = {};
    for (const name of Object.keys(values) as (keyof Values)[]) {
      if (JSON.stringify(values[name]) === JSON.stringify(opened.current?.[name])) continue;
      for (const each of together.includes(name) ? together : [name]) sent.current.add(each);
    }
    for (const name of sent.current) changes[name] = values[name];
    return changes;
  };
}
