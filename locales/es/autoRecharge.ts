export const autoRecharge = {
  status: { off: 'Desactivada', active: 'Activada', paused: 'En pausa' },
  turnOff: 'Desactivar',
  whenResumed: 'Cuando se reanude',
  saveAndPay: 'Guardar y pagar {{amount}} ahora',
  saveAndResume: 'Guardar y reanudar',
  payWith: 'Pagar con',
  noMethod: 'Añade primero un método de pago.',
  unselectedMethod: 'tu tarjeta bancaria',
  otherAccount: {
    title: 'Configurada por otra cuenta',
    hint: 'Solo una cuenta lo hace en cada tarjeta, así nunca se paga dos veces. Solo su titular puede sustituirla.',
    holderHint: 'Si activas la tuya, sustituirá a la suya y se lo diremos.',
  },
  unsaved: {
    title: '¿Salir sin guardar?',
    message: 'Los cambios no se aplican hasta que los guardas.',
    discard: 'Descartar los cambios',
    keep: 'Seguir editando',
  },
  wallet: {
    title: 'Recarga automática',
    pausedTitle: 'La recarga automática está en pausa',
    saved: 'Recarga automática guardada',
    turnedOff: 'Recarga automática desactivada',
    field: {
      threshold: 'Cuando el saldo baje de',
      topUp: 'Importe de la recarga',
      monthlyLimit: 'Límite mensual (opcional)',
    },
    presets: 'Sugerencias: {{label}}',
    noLimit: 'Sin límite',
    chargedThisMonth: 'Cobrado automáticamente este mes: {{amount}}.',
    thresholdTooHigh:
      'Este importe más la recarga debe ser menor que {{cap}}, el saldo máximo de una tarjeta.',
    offSummary:
      'No se te cobra nada automáticamente. Actívala para recargar esta tarjeta antes de que se quede sin saldo.',
    invalidSummary: 'Revisa los importes para ver qué pasará.',
    summary:
      'Cuando el saldo baje de {{threshold}}, cobraremos {{amount}} en {{method}}, como máximo una vez cada 24 horas.',
    summaryWithLimit:
      'Cuando el saldo baje de {{threshold}}, cobraremos {{amount}} en {{method}}, como máximo una vez cada 24 horas y hasta {{limit}} al mes.',
    timing: {
      immediate:
        'Ya está por debajo de {{threshold}}, así que cobraremos {{amount}} en cuanto guardes.',
      afterPendingTopUp: 'No cobraremos nada más hasta que lo pendiente llegue a la tarjeta.',
      nextMonth: 'Con ese límite no habrá otro cobro hasta el mes que viene.',
      afterInterval:
        'El próximo cobro no será antes del {{time}}; recarga tú si necesitas viajar antes.',
    },
  },
  pass: {
    title: 'Renovación del abono',
    pausedTitle: 'La renovación del abono está en pausa',
    saved: 'Renovación del abono guardada',
    turnedOff: 'Renovación del abono desactivada',
    product: 'Abono que se renueva',
    interval_one: 'Cada día',
    interval_other: 'Cada {{count}} días',
    noProducts: 'Ahora mismo el operador no vende abonos para el perfil de esta tarjeta.',
    offSummary:
      'No se te cobra nada automáticamente. Actívala para tener listo el siguiente abono antes de que termine este.',
    noProductSummary: 'Elige un abono para ver qué pasará.',
    summary:
      '{{days}} días antes de que termine cada abono, cobraremos {{price}} en {{method}} por el siguiente ({{name}}). Si cambia el precio, te preguntaremos antes.',
    freeSummary:
      '{{days}} días antes de que termine cada abono, pediremos gratis el siguiente ({{name}}). Si deja de ser gratuito, te preguntaremos antes.',
    dueNow: 'Ya toca renovarlo, así que lo cobraremos en cuanto guardes.',
    nextCharge: 'El próximo cobro será el {{date}}.',
    priceChanged:
      'Aceptaste {{oldPrice}} y ahora cuesta {{newPrice}}. Al guardar aceptas el nuevo precio.',
    noPass: {
      title: 'Aún no hay abono que renovar',
      hint: 'Cuando esta tarjeta tenga un abono cargado, podrás renovarlo automáticamente.',
      action: 'Comprar un abono',
    },
  },
  pause: {
    payment_declined: {
      cause: 'Tu banco rechazó el último pago.',
      fix: 'Elige otro método de pago o consulta a tu banco, y guarda para reanudarla.',
    },
    authentication_required: {
      cause: 'Tu banco pide que autorices los pagos con esta tarjeta bancaria.',
      fix: 'Añádela de nuevo o elige otra, y guarda para reanudarla.',
    },
    payment_method_expired: {
      cause: 'Su método de pago ha caducado.',
      fix: 'Elige otro y guarda para reanudarla.',
    },
    payment_method_removed: {
      cause: 'Su método de pago se ha eliminado.',
      fix: 'Elige otro y guarda para reanudarla.',
    },
    not_collected: {
      cause: 'La tarjeta no se usó en 30 días, así que devolvimos su última recarga.',
      fix: 'Guarda para reanudarla cuando vuelva a usarse.',
    },
    order_refused: {
      cause: 'El operador rechazó la última recarga, así que la devolvimos.',
      fix: 'Consulta al operador y guarda para reanudarla.',
    },
    card_not_active: {
      cause: 'La tarjeta está bloqueada o caducada.',
      fix: 'Cuando el operador la reactive, guarda para reanudarla.',
    },
    amount_not_allowed: {
      cause: 'Los límites del operador han cambiado.',
      fix: 'Ajusta los importes y guarda para reanudarla.',
    },
    price_changed: {
      cause: 'El precio del abono ha cambiado, así que no te hemos cobrado.',
      fix: 'Revisa el nuevo precio y guarda para reanudarla.',
    },
    not_eligible: {
      cause: 'Esta tarjeta ya no admite ese abono, así que no te hemos cobrado.',
      fix: 'Elige otro abono y guarda para reanudarla.',
    },
    renewal_cancelled: {
      cause: 'La última renovación se canceló y no vamos a cobrarla dos veces.',
      fix: 'Compra tú el siguiente abono y guarda para reanudarla.',
    },
    card_lost: {
      cause: 'La tarjeta está marcada como perdida.',
      fix: 'Se reanudará cuando se marque como encontrada.',
    },
    monthly_limit_reached: {
      cause: 'Otra recarga superaría tu límite mensual.',
      fix: 'Se reanudará el mes que viene o cuando subas el límite.',
    },
    service_suspended: {
      cause: 'Hemos detenido un tiempo todos los pagos automáticos.',
      fix: 'Se reanudará sola. Mientras tanto, recarga como siempre.',
    },
  },
};
