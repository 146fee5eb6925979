import escapeHtml from 'escape-html';

/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

/** A template tag that escapes each interpolated string. Attribute values must be quoted. */
export function html(literals: TemplateStringsArray, ...values: (string | Html)[]): Html {
  const fragments = values.map((value) =>
    typeof value === 'string' ? escapeHtml(value) : value.markup,
  );
  return { markup: String.raw({ raw: literals }, ...fragments) };
}
