import { es } from 'date-fns/locale/es';

import type { translation as english } from '../en';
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

/** The keys of `Texts`, with any string as each value. */
type Translated<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : Translated<Texts[Key]>;
};

export const translation: Translated<typeof english> = {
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

export const dateLocale = es;
