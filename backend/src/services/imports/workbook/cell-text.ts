import type { CellObject } from 'xlsx';
import type { Column } from '../columns';
import { CellError } from '../mistakes';

/** The part of SheetJS's number formatter that we use. */
export interface Formatter {
  is_date(format: string): boolean;
  format(format: string, value: number, options?: { date1904?: boolean }): string;
}

export interface CellContext {
  formatter: Formatter;
  date1904?: boolean;
  /** A program that writes formulas without working them out leaves them all at 0 or empty. */
  isCalculated: boolean;
}

/** A spreadsheet keeps this many digits of a number. */
const DIGITS = 15;
const withoutNoise = (value: number) => Number(value.toPrecision(DIGITS));

/** Such as 0000000000000 or 000\-000, which show zeros that the number doesn't have. */
const PADS_WITH_ZEROS = /^[^#.?]*0[^#.?]*0[^#.?]*$/;
const SIGN_IN_FORMAT = /\[\$([^\]-]+)|"\s*([A-Z]{3})\s*"|((?<!\[)\p{Sc})/u;

export const plainText = (cell?: CellObject) =>
  cell?.v === undefined || cell.t === 'z' || cell.t === 'e' ? '' : String(cell.v);

/** To the decimals that the sheet shows, and with its sign, so that another currency is noticed. */
function moneyText(value: number, format: string) {
  const shown = /\.(0{2,})/.exec(format)?.[1]?.length;
  const scale = 10 ** (shown ?? 0);
  const amount = shown ? Math.round(withoutNoise(value * scale)) / scale : withoutNoise(value);
  const sign = SIGN_IN_FORMAT.exec(format)?.slice(1).join('') ?? '';
  // A fourth decimal tells 1.234 from a thousand and more.
  return `${String(amount).replace(/\.\d{3}$/, '$&0')} ${sign}`;
}

/** A cell of one of our columns, as a careful person would type it into a CSV file. */
export function cellText(cell: CellObject, name: string, { holds }: Column, context: CellContext) {
  const refuse = (cause: string) => {
    throw new CellError(name, cause);
  };
  if (cell.t === 'e') refuse('its formula gives an error, such as #N/A. Put the value there');
  if (cell.f !== undefined && !cell.v && !context.isCalculated && cell.t !== 'b' && cell.v !== '')
    refuse('its formula has no result. Open the workbook in a spreadsheet program, and save it');
  if (cell.t !== 'n' || typeof cell.v !== 'number') return plainText(cell);
  if (cell.f !== undefined && cell.v === 0 && (holds === 'money' || holds === 'code'))
    refuse('its formula gives 0. Put the value there');

  const { formatter, date1904 } = context;
  const value = cell.v;
  const [format = ''] = String(cell.z ?? '').split(';');
  if (formatter.is_date(format)) {
    const day = formatter.format('yyyy-mm-dd', value, { date1904 });
    if (holds === 'day') return day;
    refuse(
      `the spreadsheet has turned it into the date ${day}. Format the column as text, and enter it again`,
    );
  }
  if (format.replace(/"[^"]*"|\\./g, '').includes('%')) return `${withoutNoise(value * 100)}%`;
  if (holds === 'money') return moneyText(value, format);
  if (Math.abs(value) >= 10 ** DIGITS) return value.toExponential();
  return holds === 'code' && Number.isInteger(value) && PADS_WITH_ZEROS.test(format)
    ? formatter.format(format, value)
    : String(withoutNoise(value));
}
