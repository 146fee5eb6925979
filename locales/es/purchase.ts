export const purchase = {
  title: 'Recargar',
  step: { item: 'Elegir', channel: 'Método', review: 'Pagar' },
  stepPosition: 'Paso {{position}} de {{count}}: {{name}}',
  lost: {
    title: 'Esta tarjeta figura como perdida',
    message: 'Quien la tenga podría gastar lo que añadas.',
  },
  kind: { label: 'Qué quieres cargar', wallet: 'Monedero', pass: 'Abono' },
  amount: {
    label: 'Importe',
    customLabel: 'Otro importe',
    hint: 'Euros enteros, de {{min}} a {{max}}.',
    belowMinimum: 'La recarga mínima es de {{min}}.',
    aboveMaximum: 'La recarga máxima es de {{max}}.',
    overCap:
      'Puedes añadir hasta {{available}}. Una tarjeta admite {{cap}} como máximo, contando las recargas pendientes.',
    full: 'Por ahora no cabe más saldo. La tarjeta admite {{cap}} como máximo, contando las recargas pendientes.',
  },
  pass: {
    listLabel: 'Abonos para esta tarjeta',
    duration_one: '{{count}} día',
    duration_other: '{{count}} días',
    free: 'Gratis',
    emptyTitle: 'No hay abonos para esta tarjeta',
    emptyMessage:
      'El operador no vende ninguno para el perfil {{profile}}. Sí puedes añadir saldo al monedero.',
    unavailable: 'Ahora no puedes comprar este abono',
    chooseAgain: 'Elegir otra cosa',
    lateStart:
      'Si subes al primer autobús después de la fecha de inicio, el abono empieza ese día y conserva todos sus días.',
    outlivesTitle: 'La tarjeta caduca antes que el abono',
    outlives_one: 'La tarjeta caduca el {{date}}, así que podrías perder el último día del abono.',
    outlives_other:
      'La tarjeta caduca el {{date}}, así que podrías perder los últimos {{count}} días del abono.',
  },
  channel: {
    heading: '¿Cómo quieres cargarla?',
    online: {
      hint: 'Sin la tarjeta a mano. Cualquier autobús la carga desde una hora después de pagar, más o menos.',
      summary: 'En línea, en el bus en 1 h aprox.',
    },
    nfc: {
      hint: 'Acerca la tarjeta a este móvil después de pagar y se carga al instante.',
      summary: 'NFC, al instante',
    },
  },
  review: {
    heading: 'Resumen',
    card: 'Tarjeta',
    channel: 'Método',
    balanceAfter: 'Saldo tras la carga',
    startDate: 'Empieza',
    endDate: 'Último día válido',
    pending: 'Ya pagado y de camino a esta tarjeta: {{amount}}.',
  },
  payment: {
    heading: 'Pagar con',
    bankCard: 'Tarjeta bancaria',
    otherBankCard: 'Otra tarjeta bancaria',
    bankCardHint: 'La introduces en la página de pago seguro',
    expires: 'Caduca en {{date}}',
    expired: 'Caducó en {{date}}',
    save: 'Guardar esta tarjeta bancaria para otra vez',
    chargedTo: 'Se cobra ahora en {{method}}',
    pay: 'Pagar {{amount}}',
    confirmFree: 'Obtener este abono',
    refused: 'Esta compra no se ha hecho',
  },
  confirming: {
    title: 'Confirmando tu compra',
    message:
      'Estamos comprobando tu recarga de {{amount}}. Si se corta la conexión o cierras la app, la retomamos. No te cobraremos dos veces.',
  },
  unfinished: {
    heading: '¿Terminas esta primero?',
    title: 'Recarga sin terminar',
    unpaid: 'Tu recarga de {{amount}} para {{name}} está pendiente de pago.',
    unwritten:
      'Tu recarga de {{amount}} para {{name}} está pagada. Acerca la tarjeta al móvil para terminar.',
    resume: 'Retomar',
    skip: 'Empezar otra de todos modos',
  },
  result: {
    unpaid: {
      title: 'Esperando tu pago',
      message: 'Termínalo en la página de pago seguro. Si no, se cancela a los 15 minutos.',
    },
    awaitingPayment: {
      title: 'Confirmando tu pago',
      message:
        'Estamos esperando a tu banco. Puedes salir de esta pantalla, y no hace falta que vuelvas a pagar.',
    },
    awaitingBus: {
      title: 'Recarga confirmada',
      message:
        'Estará lista en una hora, más o menos. Después, usa la tarjeta en cualquier autobús y se cargará.',
    },
    applied: {
      title: 'Ya está en tu tarjeta',
      message: 'Puedes usarla desde ahora.',
      balance: 'Tu nuevo saldo es de {{balance}}.',
    },
    failedTitle: 'La recarga no se ha completado',
    cancelledTitle: 'Recarga cancelada',
    refunding: 'El dinero vuelve a la tarjeta bancaria con la que pagaste.',
    refunded: 'Tu banco puede tardar unos días en mostrar el reembolso.',
    reference: 'Referencia',
    readyAt: 'Lista desde (aprox.)',
    viewReceipt: 'Ver el recibo',
    refundNote: 'Si no se carga en 15 minutos, te devolvemos el dinero.',
  },
};
