import { DatabaseError } from 'pg';

/** SQLSTATE classes: connection, rollback, resources, operator intervention; idle time-out. */
const TRANSIENT_SQLSTATE = /^(08|40|53|57|25P03)/;
const FOREIGN_KEY_VIOLATION = '23503';
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
/** pg gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether the same request may succeed when it is retried. */
export function isTransientDatabaseError(error: Error & { code?: string }): boolean {
  if (error instanceof DatabaseError) return TRANSIENT_SQLSTATE.test(error.code ?? '');
  return (
    SOCKET_ERROR_CODES.includes(error.code ?? '') || CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

/** Whether a write referred to an account that was deleted while the request ran. */
export function isDeletedAccountError(error: Error): boolean {
  return (
    error instanceof DatabaseError &&
    error.code === FOREIGN_KEY_VIOLATION &&
    (error.constraint ?? '').endsWith('_user_id_fkey')
  );
}
