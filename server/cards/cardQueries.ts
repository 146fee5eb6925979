import type { Card, PendingTopUp } from '../../domain/schemas/cards';
import { getRuleStatus, type RuleSummary } from '../auto-recharge/ruleStatus';
import type { ServerContext } from '../context';
import { IS_OPEN_SQL, toIsoSql } from '../db/expressions';
import type { CardLinkRow, CardRow } from '../db/tables/cards';
import { createNotFoundError } from '../http/apiError';
import { sumWalletCents } from '../topups/admission';
import { canReportLost } from './permissions';

type OpenTopUp = PendingTopUp & { userId: string | null };

export type CardListRow = Pick<
  CardLinkRow,
  'id' | 'userId' | 'alias' | 'linkMethod' | 'role' | 'lowBalanceAlertCents' | 'lastTopUpCents'
> &
  Pick<CardRow, 'facts' | 'lostByLinkId'> &
  Pick<Card, 'lastSyncedAt' | 'lostAt'> & {
    isAutoChargeSuspended: boolean;
    openTopUps: OpenTopUp[] | null;
    rules: RuleSummary[] | null;
  };

/** The most frequent query of the API: one round trip, and no query builder on the way. */
export const LIST_CARDS_SQL = `
  SELECT
    link.id, link.alias, link.role, card.facts,
    link.user_id AS "userId",
    link.link_method AS "linkMethod",
    link.low_balance_alert_cents AS "lowBalanceAlertCents",
    link.last_top_up_cents AS "lastTopUpCents",
    card.lost_by_link_id AS "lostByLinkId",
    ${toIsoSql('card.lost_at')} AS "lostAt",
    ${toIsoSql('card.synced_at')} AS "lastSyncedAt",
    (SELECT is_auto_charge_suspended FROM system_state) AS "isAutoChargeSuspended",
    (
      SELECT json_agg(json_build_object(
        'id', id, 'userId', user_id, 'kind', kind, 'amountCents', amount_cents,
        'channel', channel, 'state', state, 'passName', pass_name,
        'passStartDate', pass_start_date, 'isInDoubt', in_doubt_since IS NOT NULL,
        'readyAt', ${toIsoSql('ready_at')}, 'createdAt', ${toIsoSql('created_at')}
      ) ORDER BY sequence)
      FROM top_ups WHERE card_number = card.number AND ${IS_OPEN_SQL}
    ) AS "openTopUps",
    (
      SELECT json_agg(json_build_object(
        'linkId', link_id, 'kind', kind, 'isEnabled', is_enabled,
        'pauseReason', pause_reason, 'limitReachedUntil', limit_reached_until
      ))
      FROM charge_rules WHERE card_number = card.number
    ) AS rules
  FROM card_links link JOIN cards card ON card.number = link.card_number
  WHERE link.user_id = $1 AND link.unlinked_at IS NULL
  ORDER BY link.sequence
`;

function toPendingTopUps(openTopUps: OpenTopUp[], viewerId: string): PendingTopUp[] {
  return openTopUps
    .filter((topUp) => topUp.state !== 'pending_payment')
    .map(({ userId, ...topUp }) => ({ ...topUp, id: userId === viewerId ? topUp.id : null }));
}

export function toCard(row: CardListRow, now: Date): Card {
  const openTopUps = row.openTopUps ?? [];
  const rules = row.rules ?? [];
  const viewer = { linkId: row.id, isSuspended: row.isAutoChargeSuspended, now };
  return {
    id: row.id,
    userId: row.userId,
    alias: row.alias,
    lastSyncedAt: row.lastSyncedAt,
    linkMethod: row.linkMethod,
    role: row.role,
    pendingTopUps: toPendingTopUps(openTopUps, row.userId),
    openWalletCents: sumWalletCents(openTopUps),
    autoRecharge: getRuleStatus(rules, 'wallet', viewer),
    passRenewal: getRuleStatus(rules, 'pass', viewer),
    lowBalanceAlertCents: row.lowBalanceAlertCents,
    lastTopUpCents: row.lastTopUpCents,
    lostAt: row.lostAt,
    canReportLost: canReportLost(row, row.lostByLinkId, rules),
    ...row.facts,
  };
}

/** Lists the cards of an account from stored snapshots, in the order of linking. */
export async function listCards(context: ServerContext, userId: string): Promise<Card[]> {
  const { rows } = await context.pool.query<CardListRow>(LIST_CARDS_SQL, [userId]);
  const now = context.clock.now();
  return rows.map((row) => toCard(row, now));
}

export async function getCard(context: ServerContext, userId: string, id: string): Promise<Card> {
  const card = (await listCards(context, userId)).find((card) => card.id === id.toLowerCase());
  if (!card) throw createNotFoundError();
  return card;
}
