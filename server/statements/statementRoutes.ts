import { Readable } from 'node:stream';
import { statementQuerySchema } from '../../domain/schemas/topUps';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { renderCsvStatement } from './renderCsvStatement';
import { renderPdfStatement } from './renderPdfStatement';
import { openStatement } from './statement';
import { STATEMENT_TEXTS } from './statementTexts';

const FORMATS = {
  pdf: { contentType: 'application/pdf', renderStatement: renderPdfStatement },
  csv: { contentType: 'text/csv; charset=utf-8', renderStatement: renderCsvStatement },
};

export function registerStatementRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/statements',
    { schema: { querystring: statementQuerySchema } },
    async (request, reply) => {
      const { from, to, format } = request.query;
      const { contentType, renderStatement } = FORMATS[format];
      const statement = await openStatement(context, request.caller, request.query);
      const fileName = `saldika-${STATEMENT_TEXTS[statement.language].fileName}-${from}-${to}.${format}`;
      return reply
        .type(contentType)
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(Readable.from(renderStatement(statement), { objectMode: false }));
    },
  );
}
