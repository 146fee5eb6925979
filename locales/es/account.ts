export const account = {
  title: 'Cuenta',
  memberSince: 'En Saldika desde el {{date}}',
  section: { payments: 'Pagos', settings: 'Ajustes y ayuda', data: 'Tus datos' },
  remove: 'Eliminar',
  language: { title: 'Idioma', hint: 'Para la app, tus correos y tus recibos.' },
  download: { title: 'Descargar mis datos', fileName: 'saldika-mis-datos' },
  paymentMethods: {
    title: 'Métodos de pago',
    emptyTitle: 'No hay métodos de pago guardados',
    emptyHint:
      'Guarda una tarjeta bancaria para recargar en dos toques y usar la recarga automática.',
    note: 'La tarjeta bancaria se introduce en la página del proveedor de pagos. Saldika nunca ve su número completo, y guardarla no cuesta nada.',
    add: 'Añadir un método de pago',
    added: 'Has añadido {{name}}',
    notAdded: 'No se ha guardado ningún método de pago nuevo',
    default: 'Principal',
    expired: 'Caducada',
    makeDefault: 'Usar como principal',
    defaultChanged: '{{name}} es ahora tu método principal',
    remove: {
      title: '¿Eliminar este método de pago?',
      message:
        'No habrá más cobros en {{name}}. Los pagos automáticos que lo usen quedarán en pausa hasta que elijas otro.',
      willPause: 'Quedará en pausa',
      done: 'Has eliminado {{name}}',
    },
  },
  passkeys: {
    title: 'Llaves de acceso',
    emptyTitle: 'Aún no hay llaves de acceso',
    emptyHint: 'Entra con tu huella, tu cara o el bloqueo de pantalla, sin esperar un código.',
    note: 'También puedes entrar siempre con un código enviado a tu correo.',
    add: 'Añadir una llave de acceso',
    added: 'Llave de acceso añadida',
    synced: 'Llave sincronizada entre dispositivos',
    deviceBound: 'Llave de un solo dispositivo',
    addedAt: 'Añadida: {{time}}',
    lastUsedAt: 'Último uso: {{time}}',
    neverUsed: 'Aún no se ha usado',
    remove: {
      action: 'Eliminar la llave',
      title: '¿Eliminar esta llave de acceso?',
      message:
        'Ya no servirá para entrar en Saldika. Puede seguir apareciendo en tu dispositivo hasta que la borres allí.',
      done: 'Llave de acceso eliminada',
    },
  },
  help: {
    title: 'Ayuda',
    contact: 'Contacta con el operador',
    call: 'Llamar a {{name}}',
    email: 'Enviar un correo',
    noApp: 'Este dispositivo no tiene una app para eso.',
    questions: 'Preguntas frecuentes',
    topic: {
      pending: {
        question: 'He pagado. ¿Por qué no cambia mi saldo?',
        answer:
          'Una recarga en línea llega a los buses en una hora aproximadamente y se carga la próxima vez que usas la tarjeta en uno. Hasta entonces figura como pendiente. Ábrela en Recibos para ver dónde está.',
      },
      doubleCharge: {
        question: 'Se interrumpió el pago. ¿Pagaré dos veces?',
        answer:
          'No. Al volver a abrir la app, retoma la misma compra y comprueba si se pagó. Cada cobro tiene su entrada en Recibos, con una referencia que puedes dar al operador.',
      },
      refund: {
        question: '¿Puedo recuperar una recarga?',
        answer:
          'Sí, mientras no se haya cargado en la tarjeta. Ábrela en Recibos y cancélala. Si ningún bus la carga en 30 días, te la devolvemos sin que lo pidas.',
      },
      autoRecharge: {
        question: '¿Cada cuánto puede cobrarme la recarga automática?',
        answer:
          'Como máximo una vez cada 24 horas por tarjeta, y nunca mientras su última recarga automática siga esperando un bus. También puedes fijar un límite mensual.',
      },
      lost: {
        question: 'He perdido la tarjeta. ¿Qué hago?',
        answer:
          'Abre la tarjeta y elige Tarjeta perdida. Al marcarla se detienen al momento sus pagos automáticos. Después contacta con el operador, que puede bloquearla.',
      },
      unusable: {
        question: 'Mi tarjeta está bloqueada o va a caducar.',
        answer:
          'Solo el operador puede desbloquear o sustituir una tarjeta. Dale su número y vincula aquí la tarjeta nueva.',
      },
    },
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Tus tarjetas siguen en tu cuenta y los pagos automáticos continúan.',
    done: 'Sesión cerrada',
  },
  deletion: {
    action: 'Eliminar la cuenta',
    title: '¿Eliminar tu cuenta?',
    money:
      'El saldo y los abonos siguen en tus tarjetas. Las recargas pagadas llegan igualmente o se devuelven, y las no pagadas se cancelan.',
    pending: 'Hay {{amount}} en camino a tus tarjetas vinculadas.',
    consequence: {
      charges: 'Se desvinculan tus tarjetas y terminan los pagos automáticos.',
      erased: 'Se borran tu correo, tus llaves de acceso y tus métodos de pago.',
      receipts: 'Pierdes el acceso a tus recibos. Solo conservamos los registros fiscales.',
    },
    acknowledge: 'Entiendo que no se puede deshacer.',
    confirm: 'Eliminar mi cuenta',
    done: 'Tu cuenta se ha eliminado',
  },
};
