import { stringify, type Options } from 'csv-stringify/sync';
import { toCalendarDate } from '../../domain/calendarDate';
import { groupCardDigits } from '../../domain/cardNumber';
import { CENTS_PER_EURO, CURRENCY, type Language } from '../../domain/limits';
import { RECEIPT_TEXTS } from '../receipts/receiptTexts';
import { describeService } from '../receipts/sharedContent';
import type { Statement } from './statement';
import type { StatementEntry } from './statementEntries';
import { STATEMENT_TEXTS } from './statementTexts';

const ROWS_PER_CHUNK = 200;

/** What a spreadsheet with the regional settings of each language expects. */
const SEPARATORS: Record<Language, { field: string; decimal: string }> = {
  en: { field: ',', decimal: '.' },
  es: { field: ';', decimal: ',' },
};

type CsvRow = (string | number | null)[];

function getCsvOptions(language: Language): Options {
  const { field, decimal } = SEPARATORS[language];
  return {
    delimiter: field,
    record_delimiter: 'windows',
    // It exempts numbers, so an amount must stay a number to keep its minus sign unescaped.
    escape_formulas: true,
    cast: { number: (euros) => euros.toFixed(2).replace('.', decimal) },
  };
}

function getHeaderRow(language: Language): CsvRow {
  const { date, service, cardAlias, reference } = RECEIPT_TEXTS[language];
  const { type, card, receipt, amount } = STATEMENT_TEXTS[language];
  return [date, type, service, card, cardAlias, receipt, reference, `${amount} (${CURRENCY})`];
}

function toCsvRow(entry: StatementEntry, { operator, language }: Statement): CsvRow {
  return [
    toCalendarDate(entry.occurredAt, operator.timeZone),
    STATEMENT_TEXTS[language][entry.type],
    describeService(entry, language),
    // The spaces make a spreadsheet treat the number as text, which keeps its leading zeros.
    groupCardDigits(entry.cardNumber),
    entry.cardAlias,
    String(entry.receiptNumber),
    entry.reference,
    entry.amountCents / CENTS_PER_EURO,
  ];
}

/** There is no row of totals, so the sum of the amount column is the net total. */
export async function* renderCsvStatement(statement: Statement): AsyncGenerator<string> {
  // Excel decodes the file as UTF-8 only if it starts with a byte order mark.
  const options = { ...getCsvOptions(statement.language), bom: true };
  let rows = [getHeaderRow(statement.language)];
  for await (const entry of statement.entries) {
    if (rows.length === ROWS_PER_CHUNK) {
      yield stringify(rows, options);
      options.bom = false;
      rows = [];
    }
    rows.push(toCsvRow(entry, statement));
  }
  yield stringify(rows, options);
}
