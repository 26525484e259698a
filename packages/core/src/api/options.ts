import { z } from 'zod';
import { id, priceMinor, requiredText } from './fields';

const MAX_OPTIONS = 20;
/** In all of a product's options together. */
export const MAX_CHOICES = 200;

const choiceSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Added to the product's price. */
  priceMinor: z.int(),
  inStock: z.boolean(),
});
export type Choice = z.output<typeof choiceSchema>;

/** A group of choices, such as sizes, of which a line takes from `min` to `max`. */
export const optionSchema = z.object({
  id: z.string(),
  name: z.string(),
  min: z.int(),
  max: z.int(),
  choices: z.array(choiceSchema),
});
export type ProductOption = z.output<typeof optionSchema>;

/** A choice as a line keeps it. "Onion" needs its option's name to say whether it is wanted. */
export const chosenSchema = choiceSchema.omit({ inStock: true }).extend({ optionName: z.string() });
export type Chosen = z.output<typeof chosenSchema>;

const choiceInputSchema = z.object({
  id,
  name: requiredText(100),
  priceMinor,
  inStock: z.boolean().default(true),
});

const optionInputSchema = z
  .object({
    id,
    name: requiredText(100),
    min: z.int().min(0).max(MAX_CHOICES),
    max: z.int().min(1).max(MAX_CHOICES),
    choices: z.array(choiceInputSchema).min(1).max(MAX_CHOICES),
  })
  .refine(({ min, max, choices }) => min <= Math.min(max, choices.length), {
    path: ['min'],
    error: 'Use no more than `max`, and no more than there are choices',
  });

export const optionsInputSchema = z
  .array(optionInputSchema)
  .max(MAX_OPTIONS)
  .superRefine((options, context) => {
    const refuse = (message: string, ...path: (string | number)[]) =>
      context.addIssue({ code: 'custom', message, path });
    const optionIds = new Set<string>();
    const choiceIds = new Set<string>();
    for (const [at, option] of options.entries()) {
      if (optionIds.has(option.id)) refuse('Another option has this id', at, 'id');
      optionIds.add(option.id);
      for (const [index, choice] of option.choices.entries()) {
        if (choiceIds.has(choice.id))
          refuse('Another choice of this product has this id', at, 'choices', index, 'id');
        choiceIds.add(choice.id);
      }
    }
    if (choiceIds.size > MAX_CHOICES) refuse(`A product can have up to ${MAX_CHOICES} choices`);
  });
