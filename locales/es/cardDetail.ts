export const cardDetail = {
  title: 'Detalle de la tarjeta',
  refreshed: 'Tarjeta actualizada',
  topUpOffline: 'Sin conexión. Podrás recargar en cuanto vuelva.',
  facts: {
    balanceChecked: 'Saldo comprobado',
    cardExpiry: 'Caducidad',
    nextPass: 'Siguiente: {{name}}',
  },
  pending: {
    status: 'Pendiente',
    otherPayer: 'Pagada por otra cuenta',
    inDoubtNote: 'se confirma al acercar la tarjeta o usar el bus',
  },
  activity: 'Actividad',
  tabs: { appTopUps: 'Recargas en la app', trips: 'Viajes', cardTopUps: 'Recargas en tarjeta' },
  trips: {
    emptyTitle: 'Aún no hay viajes',
    emptyHint: 'Aquí verás los últimos {{limit}} viajes hechos con esta tarjeta.',
  },
  cardTopUps: {
    source: { online: 'Recarga en línea', nfc: 'Recarga por NFC', kiosk: 'Quiosco' },
    emptyTitle: 'Aún no se ha cargado nada',
    emptyHint:
      'Aquí verás las últimas {{limit}} recargas de esta tarjeta, se compren donde se compren.',
  },
  access: {
    private: {
      title: 'El historial de esta tarjeta es privado',
      hint: 'Puedes ver su saldo y recargarla. Su titular decide quién ve sus viajes.',
    },
    waiting: {
      title: 'Esperando al titular',
      hint: 'Has pedido ver los viajes y las recargas de esta tarjeta. Te avisaremos cuando responda.',
    },
    ask: 'Pedir acceso al titular',
    sent: 'Solicitud enviada',
    verifyByNfc: 'Tengo la tarjeta: verificar por NFC',
  },
  settings: 'Ajustes de la tarjeta',
  refreshByNfc: 'Actualizar por NFC',
  rename: {
    action: 'Cambiar el nombre',
    title: 'Cambiar el nombre',
    label: 'Alias',
    hint: 'Solo lo ves tú. Déjalo vacío para usar el número de la tarjeta.',
    saved: 'Nombre cambiado',
  },
  lowBalance: {
    title: 'Aviso de saldo bajo',
    off: 'Desactivado',
    below: 'Menos de {{amount}}',
    label: 'Avísame si el saldo baja de',
    hint: 'Es solo un recordatorio. No se cobra nada.',
    saved: 'Te avisaremos si el saldo baja de {{amount}}',
    turnedOff: 'Aviso de saldo bajo desactivado',
  },
  unlink: {
    action: 'Desvincular',
    title: '¿Desvincular esta tarjeta?',
    message:
      '{{name}} dejará de estar en tu cuenta. El saldo y los abonos siguen en la tarjeta, y conservas tus recibos.',
    rulesEnd: 'Tus pagos automáticos de esta tarjeta terminarán.',
    pendingFinish: 'Las recargas ya pagadas llegarán igualmente a la tarjeta.',
    confirm: 'Desvincular tarjeta',
    done: 'Tarjeta desvinculada',
  },
  sharing: {
    title: 'Quién tiene esta tarjeta',
    ownRole: {
      holder: {
        title: 'Eres titular de la tarjeta',
        hint: 'Quien la vincule puede ver su saldo y recargarla. Tú decides quién ve sus viajes.',
      },
      approved: {
        title: 'Puedes ver sus viajes',
        hint: 'Otra cuenta es titular de esta tarjeta y decide quién tiene acceso.',
      },
    },
    others: 'Otras cuentas',
    emptyTitle: 'Solo tú tienes esta tarjeta',
    emptyHint: 'Si alguien más la vincula, te avisaremos y aparecerá aquí.',
    linkedOn: 'La vinculó el {{date}}',
    role: {
      holder: 'Titular',
      approved: 'Ve el saldo y los viajes',
      requested: 'Pide ver los viajes',
      linked: 'Solo ve el saldo',
    },
    approve: 'Dar acceso',
    decline: 'Rechazar',
    revoke: 'Retirar el acceso',
    roleChanged: {
      approved: '{{email}} ya puede ver los viajes',
      linked: '{{email}} no puede ver los viajes',
    },
    handOver: {
      action: 'Hacer titular',
      title: '¿Ceder esta tarjeta?',
      message:
        '{{email}} pasará a ser titular y decidirá quién tiene acceso, también tú. Solo esa cuenta podrá devolvértela.',
      confirm: 'Ceder la tarjeta',
      done: '{{email}} ya es titular',
    },
    remove: {
      action: 'Quitar',
      title: '¿Quitar esta cuenta?',
      message:
        'La tarjeta dejará de estar en la cuenta de {{email}}. Sus pagos automáticos terminan, y las recargas que ya ha pagado llegan igualmente.',
      confirm: 'Quitar la cuenta',
      done: 'Has quitado a {{email}}',
    },
  },
  lost: {
    title: 'Tarjeta perdida',
    reportTitle: 'Detén los pagos automáticos',
    reportHint:
      'Al marcarla como perdida se detienen al momento la recarga automática y la renovación del abono, y avisamos a las demás cuentas que la tienen. Puedes deshacerlo.',
    report: 'Marcar como perdida',
    reported: 'Pagos automáticos detenidos',
    reportedTitle: 'Marcada como perdida',
    chargesStopped:
      'No habrá cobros automáticos por esta tarjeta hasta que se marque como encontrada.',
    nextSteps: 'Qué hacer ahora',
    notAllowed: 'Solo puede cambiarlo su titular o quien la paga automáticamente.',
    refundTitle: 'Recupera tu dinero',
    refundHint:
      'Cancela lo que aún no ha llegado a la tarjeta antes de que otra persona la use en un bus.',
    blockTitle: 'Avisa al operador',
    alreadyBlocked: 'El operador ha bloqueado esta tarjeta. Para pedir otra, dale este número:',
    blockHint: 'La tarjeta sigue funcionando hasta que el operador la bloquee. Dale este número:',
    found: {
      action: 'La he encontrado',
      title: '¿Has encontrado la tarjeta?',
      message:
        'Se reanudarán la recarga automática y la renovación del abono, si las tiene. Si toca alguna, se cobra ahora mismo.',
      confirm: 'Marcar como encontrada',
      done: 'Tarjeta marcada como encontrada',
    },
  },
};
