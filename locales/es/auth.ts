export const auth = {
  welcome: {
    steps: {
      check: 'Consulta cada saldo',
      topUp: 'Recarga donde estés',
      ride: 'Valida y sube al bus',
    },
    emailAction: 'Continuar con el correo',
    reassurance: 'Sin contraseñas.\n¿Es tu primera vez? Al entrar se crea tu cuenta.',
  },
  email: {
    title: 'Inicia sesión',
    subtitle: 'Te enviaremos un código de seis cifras. Si es tu primera vez, crearemos tu cuenta.',
    label: 'Correo electrónico',
    placeholder: 'nombre@ejemplo.com',
    submit: 'Enviar código',
    divider: 'o',
  },
  code: {
    title: 'Mira tu correo',
    subtitle: 'Escribe el código de seis cifras que hemos enviado a',
    label: 'Código de acceso',
    verifying: 'Comprobando…',
    resendCountdown: 'Podrás pedir otro código en {{seconds}} s',
    resend: 'Enviar otro código',
    resent: 'Te hemos enviado otro código',
    help: 'El código vale 10 minutos.\n¿No llega? Mira en la carpeta de correo no deseado.',
  },
  passkey: {
    action: 'Usar llave de acceso',
    retry: 'Reintentar con la llave de acceso',
  },
};
