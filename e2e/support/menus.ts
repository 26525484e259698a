import type { Choice, ProductOption } from '@home-delivery/core';

/** A required size and up to two toppings. `changes` are to choices, by their ids. */
export function pizzaOptions(changes: Record<string, Partial<Choice>> = {}): ProductOption[] {
  const choice = (name: string, priceMinor: number, inStock = true) => {
    const id = name.toLowerCase();
    return { id, name, priceMinor, inStock, ...changes[id] };
  };
  const toppings = [
    choice('Olives', 90),
    choice('Basil', 50),
    choice('Ham', 150),
    choice('Burrata', 300, false),
  ];
  return [
    {
      id: 'size',
      name: 'Size',
      min: 1,
      max: 1,
      choices: [choice('Small', 0), choice('Large', 300)],
    },
    { id: 'toppings', name: 'Toppings', min: 0, max: 2, choices: toppings },
  ];
}
