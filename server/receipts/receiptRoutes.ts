import { idParamsSchema } from '../../domain/schemas/common';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { createNotFoundError } from '../http/apiError';
import { describeReceipt } from './receiptContent';
import { RECEIPT_TEXTS } from './receiptTexts';
import { renderReceipt } from './renderReceipt';

export function registerReceiptRoutes(api: Api, context: ServerContext): void {
  api.get('/topups/:id/receipt', { schema: { params: idParamsSchema } }, async (request, reply) => {
    const { userId, language } = request.caller;
    const { cardAlias, ...topUp } = await context.db
      .selectFrom('topUps')
      .leftJoin('cardLinks', 'cardLinks.id', 'topUps.linkId')
      .selectAll('topUps')
      .select('cardLinks.alias as cardAlias')
      .where('topUps.id', '=', request.params.id)
      .where('topUps.userId', '=', userId)
      .executeTakeFirstOrThrow(createNotFoundError);
    // The issuer is stored at capture. Until then the receipt names the current one.
    const issuer = topUp.receiptIssuer ?? context.settings.receiptIssuer;
    const operator = await context.catalog.getConfig();

    const pdf = renderReceipt(describeReceipt({ topUp, cardAlias, issuer, operator, language }));
    const fileName = `saldika-${RECEIPT_TEXTS[language].receiptFileName}-${topUp.reference}.pdf`;
    return reply
      .type('application/pdf')
      .header('content-disposition', `inline; filename="${fileName}"`)
      .send(pdf);
  });
}
