/** Where a spreadsheet would start a formula. Some split a line at semicolons, even within quotes. */
const BEFORE_FORMULA = /(?<=^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;

function cellOf(value: string | number) {
  if (typeof value === 'number') return String(value);
  const text = value.replace(BEFORE_FORMULA, "'");
  return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** One line of CSV, in which text stays text when a spreadsheet opens it. */
export const csvLine = (values: readonly (string | number)[]) =>
  `${values.map(cellOf).join(',')}\n`;
