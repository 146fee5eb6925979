import { maskCardNumber } from '../../domain/cardNumber';
import type { Language } from '../../domain/limits';
import type { Notice, NoticeKind } from '../../domain/schemas/notices';
import type { NoticeRow } from '../db/tables/notices';
import type { Message } from '../gateways/senders';
import type { NoticeContent } from './noticeContent';
import { ENGLISH_TEXTS } from './texts/en';
import { SPANISH_TEXTS } from './texts/es';
import type { ContentByKind, NoticeText, NoticeTexts, TemplateKind } from './texts/noticeTexts';

const TEXTS_BY_LANGUAGE: Record<Language, NoticeTexts> = { en: ENGLISH_TEXTS, es: SPANISH_TEXTS };
const RULE_KINDS: NoticeKind[] = ['rule_paused', 'rule_replaced', 'monthly_limit_reached'];

/** A notice joined with its card link and its service notice. */
export interface StoredNotice extends Pick<
  NoticeRow,
  'id' | 'userId' | 'content' | 'linkId' | 'topUpId' | 'isRead'
> {
  createdAt: string;
  alias: string | null;
  cardNumber: string | null;
  unlinkedAt: Date | null;
  operatorTitle: string | null;
  operatorBody: string | null;
}

function getNoticeType(content: NoticeContent): Notice['type'] {
  const isAutomatic =
    'isAutomatic' in content ? content.isAutomatic : RULE_KINDS.includes(content.kind);
  return isAutomatic ? 'auto_recharge' : 'service';
}

/** The type parameter lets the compiler match the template to its content. */
function applyTemplate<Kind extends TemplateKind>(
  texts: NoticeTexts,
  kind: Kind,
  content: ContentByKind[Kind],
  cardName: string,
): NoticeText {
  return texts.templates[kind](content, cardName);
}

function renderText(notice: StoredNotice, texts: NoticeTexts): NoticeText {
  const { content, alias, cardNumber } = notice;
  if (content.kind === 'operator_message') {
    return { title: notice.operatorTitle ?? '', body: notice.operatorBody ?? '' };
  }
  const cardName = alias === null ? maskCardNumber(cardNumber ?? '') : texts.quoteAlias(alias);
  return applyTemplate(texts, content.kind, content, cardName);
}

export function renderNotice(notice: StoredNotice, language: Language): Notice {
  return {
    id: notice.id,
    userId: notice.userId,
    type: getNoticeType(notice.content),
    kind: notice.content.kind,
    ...renderText(notice, TEXTS_BY_LANGUAGE[language]),
    createdAt: notice.createdAt,
    read: notice.isRead,
    // An unlinked card has no screen to open.
    cardId: notice.unlinkedAt === null ? notice.linkId : null,
    topUpId: notice.topUpId,
  };
}

export function renderNoticeMessage(notice: NoticeText, language: Language): Omit<Message, 'to'> {
  return {
    subject: notice.title,
    text: `${notice.body}\n\n${TEXTS_BY_LANGUAGE[language].mailFooter}`,
  };
}
