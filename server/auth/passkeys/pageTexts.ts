import type { Language } from '../../../domain/limits';

const ENGLISH_TEXTS = {
  authentication: {
    title: 'Sign in with a passkey',
    intro: 'Use your fingerprint, face or screen lock. You’ll go straight back to the app.',
    failure: 'No passkey was used. Try again, or cancel and sign in with an e-mail code.',
    refusal:
      'We don’t recognise that passkey. It may have been removed from your account. Try another, or cancel and sign in with an e-mail code.',
  },
  registration: {
    title: 'Add a passkey',
    intro:
      'Next time, sign in with your fingerprint, face or screen lock, with no code to wait for.',
    failure: 'No passkey was created. Check that this device has a screen lock, then try again.',
    refusal: 'We couldn’t verify that passkey. Try again.',
  },
  duplicate: 'This device already has a passkey for your account.',
  unsupported: 'This browser can’t use passkeys. You can always sign in with an e-mail code.',
  unreachable: 'We couldn’t reach Saldika. Check your connection, then try again.',
  expiredTitle: 'This page has expired',
  expiredHint: 'Go back to the app and start again.',
  continue: 'Continue',
  retry: 'Try again',
  cancel: 'Cancel',
  backToApp: 'Back to the app',
};

const SPANISH_TEXTS: typeof ENGLISH_TEXTS = {
  authentication: {
    title: 'Entrar con una llave de acceso',
    intro: 'Usa tu huella, tu cara o el bloqueo de pantalla. Volverás directamente a la app.',
    failure:
      'No se ha usado ninguna llave de acceso. Vuelve a intentarlo, o cancela y entra con un código por correo.',
    refusal:
      'No reconocemos esa llave de acceso. Puede que se haya eliminado de tu cuenta. Prueba con otra, o cancela y entra con un código por correo.',
  },
  registration: {
    title: 'Añadir una llave de acceso',
    intro:
      'La próxima vez, entra con tu huella, tu cara o el bloqueo de pantalla, sin esperar ningún código.',
    failure:
      'No se ha creado ninguna llave de acceso. Comprueba que el dispositivo tiene bloqueo de pantalla y vuelve a intentarlo.',
    refusal: 'No hemos podido verificar esa llave de acceso. Vuelve a intentarlo.',
  },
  duplicate: 'Este dispositivo ya tiene una llave de acceso para tu cuenta.',
  unsupported:
    'Este navegador no admite llaves de acceso. Siempre puedes entrar con un código por correo.',
  unreachable: 'No hemos podido conectar con Saldika. Comprueba tu conexión y vuelve a intentarlo.',
  expiredTitle: 'Esta página ha caducado',
  expiredHint: 'Vuelve a la app y empieza de nuevo.',
  continue: 'Continuar',
  retry: 'Reintentar',
  cancel: 'Cancelar',
  backToApp: 'Volver a la app',
};

export const PAGE_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  es: SPANISH_TEXTS,
};
