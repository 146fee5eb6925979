export const nfc = {
  prompt: 'Acerca tu tarjeta al móvil',
  hint: 'Apóyala en la parte de atrás, hacia arriba, y no la retires hasta que te avisemos.',
  waiting: 'Esperando tu tarjeta',
  connected: 'No muevas la tarjeta',
  tapAgain: 'Acercar de nuevo',
  off: {
    title: 'El NFC está desactivado',
    message: 'Activa el NFC en los ajustes del móvil, en Conexiones, y vuelve aquí.',
    action: 'Abrir los ajustes de NFC',
  },
  unavailable: {
    title: 'Aquí no se puede usar NFC',
    message: 'Hace falta un móvil con NFC homologado por el operador.',
  },
  problem: {
    no_card: {
      title: 'No se ha detectado la tarjeta',
      message: 'Sácala de la cartera o de la funda y vuelve a intentarlo.',
    },
    denied: {
      title: 'El NFC no está permitido',
      message:
        'Saldika necesita el NFC para acceder al chip de tu tarjeta, y este móvil no lo permite.',
    },
    not_read: {
      title: 'No hemos podido leer la tarjeta',
      message: 'Comprueba que es una tarjeta de transporte y mantenla quieta unos segundos.',
    },
    not_written: {
      title: 'La tarjeta se ha movido antes de tiempo',
      message:
        'Aún no se ha cargado nada. Acércala de nuevo para terminar: no volveremos a cobrarte.',
    },
    in_doubt: {
      title: 'Tenemos que comprobar la tarjeta',
      message:
        'Se ha movido en el último momento y puede que ya esté cargada. Acércala de nuevo para saberlo, o lo sabremos en tu próximo viaje. No puede cargarse dos veces.',
    },
    wrong_card: {
      title: 'Esa es otra tarjeta',
      message: 'No la hemos modificado. Usa la tarjeta que ves aquí.',
    },
    refused: {
      title: 'El operador ha rechazado esta tarjeta',
      message: 'No se ha cambiado nada en ella.',
    },
  },
  read: {
    title: 'Leer tarjeta',
    done: 'Tarjeta actualizada',
    doneMessage: 'Acabamos de leer su saldo, sus viajes y sus recargas.',
  },
};
