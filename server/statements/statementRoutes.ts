import { Readable } from 'node:stream';
import { statementQuerySchema } from '../../domain/schemas/topUps';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { createPdfRenderer } from './pdfRenderer';
import { renderCsvStatement } from './renderCsvStatement';
import { openStatement } from './statement';
import { STATEMENT_TEXTS } from './statementTexts';

export function registerStatementRoutes(api: Api, context: ServerContext): void {
  const pdfRenderer = createPdfRenderer();
  api.addHook('onClose', async () => pdfRenderer.close());
  const formats = {
    pdf: { contentType: 'application/pdf', renderStatement: pdfRenderer.renderStatement },
    csv: { contentType: 'text/csv; charset=utf-8', renderStatement: renderCsvStatement },
  };

  api.get(
    '/statements',
    { schema: { querystring: statementQuerySchema } },
    async (request, reply) => {
      const { from, to, format } = request.query;
      const { contentType, renderStatement } = formats[format];
      const statement = await openStatement(context, request.caller, request.query);
      const fileName = `saldika-${STATEMENT_TEXTS[statement.language].fileName}-${from}-${to}.${format}`;
      return reply
        .type(contentType)
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(Readable.from(renderStatement(statement), { objectMode: false }));
    },
  );
}
