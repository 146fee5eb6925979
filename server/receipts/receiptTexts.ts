import type { Language } from '../../domain/limits';

const en = {
  receiptTitle: 'Payment receipt',
  receiptFileName: 'receipt',
  receiptNumber: 'Receipt no.',
  date: 'Date',
  reference: 'Reference',
  issuer: 'Issued by',
  taxId: 'Tax ID',
  address: 'Address',
  card: 'Transit card',
  cardAlias: 'Card name',
  channel: 'Method',
  passPeriod: 'Valid',
  paidAt: 'Paid on',
  appliedAt: 'Loaded on',
  refundedAt: 'Refunded on',
  service: 'Service',
  taxBase: 'Before tax',
  taxRate: 'Tax rate',
  tax: 'Tax',
  total: 'Total',
  price: 'Price',
  charged: 'Charged',
  refund: 'Refund',
  netTotal: 'Total paid',
  status: 'Status',
  walletService: 'Wallet top-up',
  passService: 'Travel pass',
  signatureNote: 'This receipt was issued electronically and needs no signature.',
  channels: { online: 'Online', nfc: 'NFC', auto: 'Automatic' },
  statuses: {
    pending_payment: ['Awaiting payment', 'The payment has not been confirmed yet.'],
    paid: ['Paid', 'This top-up is paid, and not yet confirmed on the card.'],
    pending_card: [
      'Pending on card',
      'A bus loads this top-up when the card is next used, from about an hour after the purchase.',
    ],
    applied: ['Applied', 'This top-up is on the card.'],
    failed: ['Failed', 'This top-up was not completed, and nothing was charged.'],
    cancelled: ['Cancelled', 'This top-up was cancelled, and nothing was charged.'],
    refunding: [
      'Refund on its way',
      'This top-up failed to reach the card. We are returning the payment.',
    ],
    refunded: ['Refunded', 'This top-up did not reach the card. We have returned the payment.'],
  },
} as const;

type Translation<Source> = {
  readonly [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

export type ReceiptTexts = Translation<typeof en>;

const es: ReceiptTexts = {
  receiptTitle: 'Recibo de pago',
  receiptFileName: 'recibo',
  receiptNumber: 'Recibo n.º',
  date: 'Fecha',
  reference: 'Referencia',
  issuer: 'Emisor',
  taxId: 'NIF',
  address: 'Dirección',
  card: 'Tarjeta de transporte',
  cardAlias: 'Nombre de la tarjeta',
  channel: 'Método',
  passPeriod: 'Validez',
  paidAt: 'Fecha de pago',
  appliedAt: 'Fecha de carga',
  refundedAt: 'Fecha de reembolso',
  service: 'Concepto',
  taxBase: 'Base',
  taxRate: 'Tipo',
  tax: 'Impuesto',
  total: 'Total',
  price: 'Precio',
  charged: 'Cobrado',
  refund: 'Reembolso',
  netTotal: 'Total pagado',
  status: 'Estado',
  walletService: 'Recarga de monedero',
  passService: 'Abono de transporte',
  signatureNote: 'Este recibo se ha emitido electrónicamente y no necesita firma.',
  channels: { online: 'En línea', nfc: 'NFC', auto: 'Automático' },
  statuses: {
    pending_payment: ['Pago pendiente', 'El pago aún no se ha confirmado.'],
    paid: ['Pagada', 'Esta recarga está pagada y aún no se ha confirmado en la tarjeta.'],
    pending_card: [
      'Por cargar',
      'Esta recarga se carga al usar la tarjeta en un autobús, desde una hora después de la compra, aproximadamente.',
    ],
    applied: ['Aplicada', 'Esta recarga ya está en la tarjeta.'],
    failed: ['Fallida', 'Esta recarga no se completó y no se cobró nada.'],
    cancelled: ['Cancelada', 'Esta recarga se canceló y no se cobró nada.'],
    refunding: [
      'Reembolso en curso',
      'Esta recarga no llegó a la tarjeta. Estamos devolviendo el pago.',
    ],
    refunded: ['Reembolsada', 'Esta recarga no llegó a la tarjeta. Hemos devuelto el pago.'],
  },
};

/** Each status has the label of the stamp and a sentence that explains it. */
export const RECEIPT_TEXTS: Record<Language, ReceiptTexts> = { en, es };
