export interface ReceiptIssuer {
  name: string;
  taxId: string;
  address: string;
  /** Included in the price. 1000 is 10%. */
  taxRateBasisPoints: number;
}

export interface ServerSettings {
  /** The origin at which riders reach this server, with no trailing slash. */
  publicUrl: string;
  /** URLs of the app, each ending in a slash. They decide CORS origins and return URLs. */
  appUrls: string[];
  /** Key for the hashes of sign-in codes and rate-limit keys. */
  secretKey: string;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  trustedProxies: string[];
  receiptIssuer: ReceiptIssuer;
  /** Rows that one worker task processes in parallel. */
  workerConcurrency: number;
  /** Event-loop delay above which requests get 503. 0 disables the check. */
  maxEventLoopDelayMs: number;
}
