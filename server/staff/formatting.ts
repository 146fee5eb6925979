import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { formatMoney } from '../text/money';

export function formatAmount(cents: number): string {
  return formatMoney(cents, 'en');
}

/** "2027-01-08 09:42:07 +01:00". */
export function formatInstant(instant: Date, timeZone: string): string {
  return format(new TZDate(instant, timeZone), 'yyyy-MM-dd HH:mm:ss xxx');
}

/** Pads the cells so that the columns line up. */
export function formatTable(rows: string[][]): string {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => (widths[index] = Math.max(widths[index] ?? 0, cell.length)));
  }
  const padRow = (row: string[]): string[] => row.map((cell, index) => cell.padEnd(widths[index]!));
  return rows.map((row) => padRow(row).join('  ').trimEnd()).join('\n');
}
