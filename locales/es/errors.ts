export const errors = {
  offline: 'Sin conexión. Comprueba la red y vuelve a intentarlo.',
  timeout: 'Saldika tarda demasiado en responder. Vuelve a intentarlo.',
  passkey_cancelled:
    'No se ha completado el paso de la llave de acceso. Puedes volver a intentarlo.',
  unexpected: 'Algo ha fallado. Vuelve a intentarlo.',

  invalid_request: 'No hemos podido aceptar esos datos. Revísalos y vuelve a intentarlo.',
  unauthorized: 'Se ha cerrado tu sesión. Vuelve a iniciarla para continuar.',
  not_found: 'Esto ya no está en tu cuenta.',
  payload_too_large: 'Es demasiado grande para enviarlo.',
  unsupported_media_type: 'No podemos leer ese tipo de archivo.',
  rate_limited: 'Demasiados intentos. Espera un rato y vuelve a intentarlo.',
  internal_error: 'Algo ha fallado por nuestra parte. Vuelve a intentarlo.',
  service_unavailable: 'Saldika no está disponible ahora mismo. Inténtalo en un momento.',
  card_system_unavailable:
    'El sistema de tarjetas del operador no responde. Inténtalo en unos minutos.',
  payments_unavailable: 'El servicio de pagos no responde. Inténtalo en unos minutos.',
  mail_unavailable: 'No hemos podido enviar el correo. Inténtalo en unos minutos.',

  email_invalid: 'Escribe una dirección de correo, como nombre@ejemplo.com.',
  code_malformed: 'El código tiene seis cifras.',
  code_invalid: 'El código es incorrecto o ha caducado. Vuelve a intentarlo o pide otro.',
  passkey_invalid: 'No hemos podido verificar esa llave de acceso. Vuelve a intentarlo.',
  return_url_not_allowed:
    'El servidor no reconoce esta copia de la app. Usa la app o la web oficial.',

  card_number_characters: 'El número de tarjeta solo tiene cifras.',
  card_number_length: 'A ese número le faltan o le sobran cifras. Mira el reverso de la tarjeta.',
  card_number_check_digit:
    'Ese número no es válido. Comprueba cada cifra en el reverso de la tarjeta.',
  qr_not_a_card: 'Ese código QR no es de una tarjeta de transporte.',
  alias_too_long: 'Usa 40 caracteres como máximo.',
  alias_characters: 'El nombre no puede tener saltos de línea ni caracteres de control.',
  card_already_linked: 'Tarjeta ya vinculada',
  card_unknown: 'El operador no reconoce esta tarjeta. Comprueba el número.',
  card_blocked: 'Esta tarjeta está bloqueada. Contacta con el operador.',
  card_expired: 'Esta tarjeta ha caducado y no se puede recargar.',
  card_not_physical: 'Esto solo funciona con una tarjeta física.',
  card_limit_reached: 'Tu cuenta no admite más tarjetas. Desvincula una primero.',
  card_lost: 'Esta tarjeta consta como perdida. Márcala primero como encontrada.',
  holder_only: 'Solo quien es titular de la tarjeta puede hacerlo.',
  approval_required: 'Quien es titular de la tarjeta tiene que aprobar antes tu acceso.',
  photo_invalid: 'No hemos podido abrir esa foto. Haz otra.',
  photo_unreadable: 'No hemos podido leer el número. Repite la foto con buena luz o escríbelo.',

  amount_invalid: 'Escribe un importe en euros, por ejemplo 10.',
  amount_not_whole: 'Escribe euros enteros, sin céntimos.',
  amount_below_minimum: 'Es menos que la recarga mínima.',
  amount_above_maximum: 'Es más que la recarga máxima.',
  balance_cap_exceeded: 'Con sus recargas pendientes, la tarjeta superaría el saldo máximo.',
  pass_unknown: 'Ese abono ya no está a la venta.',
  pass_requires_personalised_card: 'Los abonos solo se pueden cargar en tarjetas personalizadas.',
  pass_profile_not_allowed: 'Ese abono no está disponible para el perfil de esta tarjeta.',
  pass_starts_after_card_expiry: 'La tarjeta caduca antes de que empiece este abono.',
  pass_already_queued: 'Esta tarjeta ya tiene un abono pendiente de empezar.',
  pass_price_changed: 'El precio de este abono ha cambiado. Revísalo antes de pagar.',
  idempotency_key_reused: 'Esta compra ya se envió con otros datos. Empieza una nueva.',
  top_up_not_cancellable: 'Esta recarga ya está en la tarjeta y no se puede cancelar.',
  payment_method_expired: 'Ese método de pago ha caducado. Elige otro.',
  payment_method_required: 'Elige un método de pago.',

  threshold_too_high:
    'El umbral más la recarga debe quedar por debajo del saldo máximo de la tarjeta.',
  monthly_limit_too_low: 'El límite mensual debe cubrir al menos una recarga.',
  rule_owned_by_other_account:
    'Otra cuenta ya se encarga de esto en la tarjeta. Solo quien es titular puede sustituirla.',
  pass_required: 'Esta tarjeta no tiene ningún abono que renovar.',

  phone_not_approved: 'El operador no ha homologado este móvil para NFC.',
  top_up_not_loadable: 'Esta recarga no está pendiente de cargar.',
  nfc_step_out_of_order: 'Se ha interrumpido la lectura. Vuelve a acercar la tarjeta al móvil.',
  nfc_session_expired: 'La lectura ha tardado demasiado. Vuelve a acercar la tarjeta al móvil.',

  period_invalid: 'La fecha de inicio no puede ser posterior a la de fin.',
};
