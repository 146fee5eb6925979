import type { OperatorConfig, PassProduct } from '../../domain/schemas/config';
import type { Database } from '../db/database';
import type { CardSystem } from '../gateways/cardSystem';
import { MINUTE_MS, type Clock } from '../time';

const REFRESH_INTERVAL_MS = MINUTE_MS;

interface CatalogContent {
  config: OperatorConfig;
  products: PassProduct[];
}

/** The operator's configuration and products, readable while the card system is unavailable. */
export interface OperatorCatalog {
  getConfig(): Promise<OperatorConfig>;
  getProducts(): Promise<PassProduct[]>;
  /** Reads the products from the card system, as a price that is charged must be current. */
  fetchProducts(): Promise<PassProduct[]>;
  refreshIfStale(): Promise<void>;
}

export function createOperatorCatalog(
  db: Database,
  cardSystem: CardSystem,
  clock: Clock,
): OperatorCatalog {
  let content: CatalogContent | null = null;
  let refreshedAtMs = -Infinity;

  async function refreshContent(): Promise<CatalogContent> {
    const config = await cardSystem.getConfig();
    const products = await cardSystem.listProducts();
    await db
      .updateTable('systemState')
      .set({ operatorConfig: JSON.stringify(config), passProducts: JSON.stringify(products) })
      .execute();
    refreshedAtMs = clock.now().getTime();
    content = { config, products };
    return content;
  }

  async function getContent(): Promise<CatalogContent> {
    if (content) return content;
    const stored = await db.selectFrom('systemState').selectAll().executeTakeFirstOrThrow();
    if (!stored.operatorConfig || !stored.passProducts) return refreshContent();
    content ??= { config: stored.operatorConfig, products: stored.passProducts };
    return content;
  }

  return {
    getConfig: async () => (await getContent()).config,
    getProducts: async () => (await getContent()).products,
    async fetchProducts() {
      const products = await cardSystem.listProducts();
      content = { ...(await getContent()), products };
      return products;
    },
    async refreshIfStale() {
      if (clock.now().getTime() - refreshedAtMs >= REFRESH_INTERVAL_MS) await refreshContent();
    },
  };
}
