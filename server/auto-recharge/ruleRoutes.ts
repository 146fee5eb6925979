import {
  autoRechargeRequestSchema,
  autoRechargeRuleSchema,
  passRenewalRequestSchema,
  passRenewalRuleSchema,
} from '../../domain/schemas/chargeRules';
import { idParamsSchema } from '../../domain/schemas/common';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { getAutoRecharge, getPassRenewal } from './ruleViews';
import { saveAutoRecharge, savePassRenewal } from './saveRule';

export function registerRuleRoutes(api: Api, context: ServerContext): void {
  const walletSchema = { params: idParamsSchema, response: { 200: autoRechargeRuleSchema } };
  const passSchema = { params: idParamsSchema, response: { 200: passRenewalRuleSchema } };

  api.get('/cards/:id/auto-recharge', { schema: walletSchema }, ({ caller, params }) =>
    getAutoRecharge(context, caller.userId, params.id),
  );

  api.put(
    '/cards/:id/auto-recharge',
    { schema: { ...walletSchema, body: autoRechargeRequestSchema } },
    async ({ caller, params, body }) => {
      await saveAutoRecharge(context, caller.userId, params.id, body);
      return getAutoRecharge(context, caller.userId, params.id);
    },
  );

  api.get('/cards/:id/pass-renewal', { schema: passSchema }, ({ caller, params }) =>
    getPassRenewal(context, caller.userId, params.id),
  );

  api.put(
    '/cards/:id/pass-renewal',
    { schema: { ...passSchema, body: passRenewalRequestSchema } },
    async ({ caller, params, body }) => {
      await savePassRenewal(context, caller.userId, params.id, body);
      return getPassRenewal(context, caller.userId, params.id);
    },
  );
}
