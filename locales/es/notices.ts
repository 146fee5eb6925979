export const notices = {
  title: 'Avisos',
  filterLabel: 'Mostrar avisos',
  all: 'Todos',
  unread: 'Sin leer',
  markAllRead: 'Marcar leídos',
  allRead: 'Todos los avisos están marcados como leídos',
  loadMoreFailed: 'No hemos podido cargar los avisos anteriores',
  type: { auto_recharge: 'Pagos automáticos', service: 'Aviso de servicio' },
  toggle: {
    notifyAutoRecharge: 'Recarga automática',
    notifyService: 'Avisos de servicio',
    onHint: 'Te avisamos al momento',
    offHint: 'Solo en esta bandeja',
  },
  empty: {
    all: {
      title: 'Aún no hay avisos',
      hint: 'Aquí verás las recargas automáticas, los recordatorios y las novedades del operador.',
    },
    unread: { title: 'Estás al día', hint: 'Lo que ya has leído sigue en Todos.' },
  },
  link: {
    topUp: 'Ver la recarga',
    paymentMethods: 'Revisar los métodos de pago',
    autoRecharge: 'Revisar la recarga automática',
    passRenewal: 'Revisar la renovación del abono',
    sharing: 'Ver quién tiene esta tarjeta',
    card: 'Abrir la tarjeta',
  },
  permission: {
    title: 'Las notificaciones están desactivadas',
    message: 'Permítelas en los ajustes para enterarte de cada cobro al momento.',
    action: 'Abrir los ajustes',
    browserHint:
      'Pulsa el icono que hay junto a la dirección en tu navegador y permite las notificaciones.',
  },
};
