import { enUS } from 'date-fns/locale/en-US';

import { account } from './account';
import { auth } from './auth';
import { autoRecharge } from './autoRecharge';
import { cardDetail } from './cardDetail';
import { cards } from './cards';
import { common } from './common';
import { errors } from './errors';
import { linkCard } from './linkCard';
import { nfc } from './nfc';
import { notices } from './notices';
import { purchase } from './purchase';
import { receipts } from './receipts';
import { statements } from './statements';
import { topUps } from './topUps';

export const translation = {
  account,
  auth,
  autoRecharge,
  cardDetail,
  cards,
  common,
  errors,
  linkCard,
  nfc,
  notices,
  purchase,
  receipts,
  statements,
  topUps,
};

export const dateLocale = enUS;
