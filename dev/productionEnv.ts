import type { Backend } from './startBackend';
import { getGatewaySettings } from './startStandIns';

/** Returns the environment in which `npm run server` and `npm run staff` use the stand-ins. */
export function getProductionEnv(backend: Backend, databaseUrl: string): Record<string, string> {
  const { publicUrl, appUrls, secretKey, receiptIssuer } = backend.server.context.settings;
  const { cardSystem, hyperswitch, smtp } = getGatewaySettings(backend);
  return {
    DATABASE_URL: databaseUrl,
    // Production accepts plain HTTP only for localhost, whatever HOST is.
    PUBLIC_URL: `http://localhost:${new URL(publicUrl).port}`,
    APP_URLS: appUrls.join(','),
    SECRET_KEY: secretKey,
    TRUSTED_PROXIES: 'none',
    CARD_SYSTEM_URL: cardSystem.baseUrl,
    CARD_SYSTEM_API_KEY: cardSystem.apiKey,
    HYPERSWITCH_URL: hyperswitch.baseUrl,
    HYPERSWITCH_API_KEY: hyperswitch.apiKey,
    HYPERSWITCH_WEBHOOK_SECRET: hyperswitch.webhookSecret,
    SMTP_URL: smtp.url,
    MAIL_FROM: smtp.from,
    RECEIPT_ISSUER_NAME: receiptIssuer.name,
    RECEIPT_ISSUER_TAX_ID: receiptIssuer.taxId,
    RECEIPT_ISSUER_ADDRESS: receiptIssuer.address,
    RECEIPT_TAX_PERCENT: String(receiptIssuer.taxRateBasisPoints / 100),
  };
}
