import type { PauseReason } from '../../../domain/schemas/chargeRules';
import type { FailureReason, TopUpKind } from '../../../domain/schemas/topUps';
import { formatCalendarDate } from '../../text/dates';
import { formatMoney } from '../../text/money';
import type { TopUpSummary } from '../noticeContent';
import type { NoticeTexts } from './noticeTexts';

const RULE_NAMES: Record<TopUpKind, string> = {
  wallet: 'Recarga automática',
  pass: 'Renovación del abono',
};

/** Each gives the reason, then the fix. */
const PAUSE_EXPLANATIONS: Record<PauseReason, string> = {
  payment_declined:
    'Tu banco ha rechazado el pago. Consulta con tu banco o elige otro método de pago, y vuelve a activarla.',
  authentication_required:
    'Tu banco pide que autorices un pago. Haz tú una recarga con esa tarjeta bancaria y vuelve a activarla.',
  payment_method_expired:
    'Tu tarjeta bancaria ha caducado. Elige otro método de pago y vuelve a activarla.',
  payment_method_removed:
    'Se ha eliminado su tarjeta bancaria. Elige otro método de pago y vuelve a activarla.',
  not_collected:
    'La tarjeta lleva 30 días sin usarse en un autobús, así que te devolvemos la última recarga. Vuelve a activarla cuando uses la tarjeta de nuevo.',
  order_refused:
    'El operador ha rechazado la última recarga, así que te la devolvemos. Consulta con el operador y vuelve a activarla.',
  card_not_active:
    'La tarjeta está bloqueada o caducada. Contacta con el operador y vuelve a activarla cuando la tarjeta funcione.',
  amount_not_allowed:
    'El importe ya no se ajusta a los límites del operador. Elige otro importe y vuelve a activarla.',
  price_changed:
    'El precio del abono ha cambiado, así que no te hemos cobrado nada. Revisa el nuevo precio y vuelve a activarla si estás de acuerdo.',
  not_eligible:
    'Este abono ya no se puede cargar en la tarjeta, así que no te hemos cobrado nada. Elige otro abono o contacta con el operador.',
  renewal_cancelled:
    'La renovación de este periodo se ha cancelado o reembolsado. Compra tú el próximo abono y vuelve a activarla.',
  card_lost: 'La tarjeta se ha marcado como perdida. Márcala como encontrada para reanudarla.',
  monthly_limit_reached:
    'Ha alcanzado tu límite mensual. Se reanudará el mes que viene, o antes si subes el límite.',
  service_suspended:
    'Los pagos automáticos están suspendidos para todos. Se reanudarán solos; mientras tanto, recarga desde la app.',
};

const REFUND_REASONS: Record<FailureReason, string> = {
  payment_declined: 'Tu banco cobró el pago después de haberlo rechazado.',
  authentication_required: 'Tu banco cobró el pago cuando la recarga ya se había detenido.',
  checkout_expired: 'El pago llegó cuando la recarga ya había caducado.',
  cancelled: 'La recarga se ha cancelado.',
  order_refused: 'El operador ha rechazado la recarga.',
  card_blocked: 'La tarjeta se bloqueó antes de recibir la recarga.',
  not_collected: 'La tarjeta no se usó en ningún autobús en 30 días.',
  nfc_not_written: 'No se ha grabado nada en la tarjeta.',
  staff_decision: 'Nuestro equipo de atención ha cancelado la recarga.',
};

function describeTopUp({ amountCents, passName }: TopUpSummary): string {
  const amount = formatMoney(amountCents, 'es');
  return passName === null ? `recarga de ${amount}` : `abono (${passName})`;
}

export const SPANISH_TEXTS: NoticeTexts = {
  quoteAlias: (alias) => `«${alias}»`,
  mailFooter: 'Puedes desactivar estos correos en la sección Avisos de la app Saldika.',
  templates: {
    auto_charge_made: ({ amountCents, passName }, cardName) => {
      const amount = formatMoney(amountCents, 'es');
      const timing =
        'Se aplicará al usar la tarjeta en un autobús, pasada más o menos una hora desde el pago.';
      return passName === null
        ? {
            title: `Recarga automática de ${amount} realizada`,
            body: `A la tarjeta ${cardName} le quedaba poco saldo, así que te hemos cobrado ${amount} para recargarla. ${timing}`,
          }
        : {
            title: 'Abono renovado',
            body: `Hemos renovado el abono (${passName}) de la tarjeta ${cardName} por ${amount}. ${timing}`,
          };
    },
    top_up_applied: (topUp, cardName) => ({
      title: 'Tu recarga ya está en la tarjeta',
      body: `Tu ${describeTopUp(topUp)} ya se ha cargado en la tarjeta ${cardName}.`,
    }),
    top_up_uncollected: (topUp, cardName) => ({
      title: 'Tienes una recarga pendiente',
      body: `Tu ${describeTopUp(topUp)} aún no ha llegado a la tarjeta ${cardName}. Se cargará al usar la tarjeta en cualquier autobús. Si pasan 30 días desde la compra, te devolveremos el dinero.`,
    }),
    top_up_refunded: ({ amountCents, reason }, cardName) => ({
      title: `Te hemos devuelto ${formatMoney(amountCents, 'es')}`,
      body: `Hemos reembolsado tu recarga de la tarjeta ${cardName}. ${REFUND_REASONS[reason]} Tu banco puede tardar unos días en mostrar el dinero.`,
    }),
    rule_paused: ({ ruleKind, reason }, cardName) => ({
      title: `${RULE_NAMES[ruleKind]} en pausa`,
      body: `La ${RULE_NAMES[ruleKind].toLowerCase()} de la tarjeta ${cardName} está en pausa. ${PAUSE_EXPLANATIONS[reason]}`,
    }),
    rule_replaced: ({ ruleKind }, cardName) => ({
      title: `${RULE_NAMES[ruleKind]} desactivada`,
      body: `El titular de la tarjeta ${cardName} ha configurado su propia ${RULE_NAMES[ruleKind].toLowerCase()}, que sustituye a la tuya. La tuya no volverá a cobrarte.`,
    }),
    monthly_limit_reached: ({ limitCents }, cardName) => ({
      title: 'Límite mensual alcanzado',
      body: `Otra recarga automática de la tarjeta ${cardName} superaría tu límite mensual de ${formatMoney(limitCents, 'es')}. Se reanudará el mes que viene. Mientras tanto, recarga desde la app o sube el límite.`,
    }),
    low_balance: ({ balanceCents }, cardName) => ({
      title: 'Saldo bajo',
      body: `El saldo de la tarjeta ${cardName} ha bajado a ${formatMoney(balanceCents, 'es')}. Recárgala antes de tu próximo viaje.`,
    }),
    pass_ending: ({ passName, endDate }, cardName) => ({
      title: 'Tu abono termina pronto',
      body: `El abono (${passName}) de la tarjeta ${cardName} es válido hasta el ${formatCalendarDate(endDate, 'es')}. Si lo renuevas ahora, el nuevo empezará cuando termine este.`,
    }),
    card_expiring: ({ expiryDate }, cardName) => ({
      title: 'Tu tarjeta de transporte caduca pronto',
      body: `La tarjeta ${cardName} caduca el ${formatCalendarDate(expiryDate, 'es')}. Contacta con el operador para renovarla.`,
    }),
    payment_method_expiring: ({ brand, last4, expiryDate }) => ({
      title: 'Tu tarjeta bancaria caduca pronto',
      body: `Tu tarjeta ${brand} terminada en ${last4} caduca el ${formatCalendarDate(expiryDate, 'es')}. Añade la nueva en Cuenta y elígela para tus pagos automáticos.`,
    }),
    role_changed: ({ role }, cardName) =>
      ({
        holder: {
          title: 'Ahora eres titular de esta tarjeta',
          body: `Ahora eres titular de la tarjeta ${cardName}. Puedes ver sus viajes y decidir quién más los ve.`,
        },
        approved: {
          title: 'Puedes ver los viajes de esta tarjeta',
          body: `Puedes ver los viajes y las recargas de la tarjeta ${cardName}. Su titular es otra cuenta.`,
        },
        linked: {
          title: 'Los viajes de esta tarjeta son privados',
          body: `Solo el titular de la tarjeta ${cardName} y quienes autorice pueden ver sus viajes. Tú puedes seguir viendo el saldo y recargarla. Si la tarjeta es tuya, contacta con el operador.`,
        },
      })[role],
    card_linked_by_other: (_content, cardName) => ({
      title: 'Alguien más ha vinculado tu tarjeta',
      body: `Otra cuenta ha vinculado la tarjeta ${cardName}, y puede ver su saldo y recargarla. Abre la tarjeta para ver quién es o quitarle el acceso.`,
    }),
    access_requested: (_content, cardName) => ({
      title: 'Alguien pide ver tus viajes',
      body: `Otra cuenta pide ver los viajes de la tarjeta ${cardName}. Abre la tarjeta para aceptar o rechazar la solicitud.`,
    }),
    link_removed: (_content, cardName) => ({
      title: 'Se ha quitado una tarjeta de tu cuenta',
      body: `El titular de la tarjeta ${cardName} la ha quitado de tu cuenta, y con ello terminan tus pagos automáticos para ella. Conservas tus recibos.`,
    }),
    card_lost: (_content, cardName) => ({
      title: 'Tarjeta marcada como perdida',
      body: `La tarjeta ${cardName} se ha marcado como perdida, así que se han detenido todos sus pagos automáticos. Si tienes una recarga pendiente, puedes cancelarla y recuperar el dinero.`,
    }),
    card_found: (_content, cardName) => ({
      title: 'Tarjeta encontrada',
      body: `La tarjeta ${cardName} ya no figura como perdida. Se han reanudado los pagos automáticos que estaban activos.`,
    }),
  },
};
