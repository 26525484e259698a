/** Where the age for buying alcohol in a shop is above 18. If it varies by state, the usual one. */
const COUNTRIES_BY_AGE = {
  19: 'CA KR',
  20: 'IS JP LT PY SE TH',
  21: 'AE AS CM EG ET FM GU ID IN KI KZ LK MH MN MP MY NR OM PW QA SB TM US UZ WS',
};

export function legalDrinkingAge(country: string) {
  const [age = 18] =
    Object.entries(COUNTRIES_BY_AGE).find(([, codes]) => codes.split(' ').includes(country)) ?? [];
  return Number(age);
}
