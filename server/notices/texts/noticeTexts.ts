import type { Notice, NoticeKind } from '../../../domain/schemas/notices';
import type { NoticeContent } from '../noticeContent';

export type NoticeText = Pick<Notice, 'title' | 'body'>;

/** The operator writes the text of an `operator_message`. */
export type TemplateKind = Exclude<NoticeKind, 'operator_message'>;

export type ContentByKind = { [Kind in TemplateKind]: Extract<NoticeContent, { kind: Kind }> };

export interface NoticeTexts {
  /** `cardName` is the alias in quotation marks, or the masked number. */
  templates: {
    [Kind in TemplateKind]: (content: ContentByKind[Kind], cardName: string) => NoticeText;
  };
  quoteAlias(alias: string): string;
  mailFooter: string;
}
