import type { Server } from '../../server/createServer';
import type { StandIns } from '../startStandIns';
import type { Phones } from './phones';

export interface ConsoleContext extends StandIns {
  server: Server;
  phones: Phones;
  runDueWork(): Promise<void>;
}
