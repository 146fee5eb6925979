import type { Language } from '../../domain/limits';

const en = {
  title: 'Expense statement',
  fileName: 'statement',
  allCards: 'All cards',
  card: 'Card',
  type: 'Type',
  receipt: 'Receipt',
  amount: 'Amount',
  capture: 'Payment',
  refund: 'Refund',
  captureTotal: 'Payments',
  refundTotal: 'Refunds',
  netTotal: 'Net total',
  page: 'Page',
  empty: 'There were no payments or refunds in this period.',
};

const es: typeof en = {
  title: 'Extracto de gastos',
  fileName: 'extracto',
  allCards: 'Todas las tarjetas',
  card: 'Tarjeta',
  type: 'Tipo',
  receipt: 'Recibo',
  amount: 'Importe',
  capture: 'Pago',
  refund: 'Reembolso',
  captureTotal: 'Pagos',
  refundTotal: 'Reembolsos',
  netTotal: 'Total neto',
  page: 'Página',
  empty: 'No hubo pagos ni reembolsos en este periodo.',
};

export const STATEMENT_TEXTS: Record<Language, typeof en> = { en, es };
