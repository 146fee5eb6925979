import { html, type Html } from '../../../server/text/html';

/** A call of one of the console's JSON routes, which the page's script sends. */
export interface ConsoleRequest {
  method: 'POST' | 'PUT' | 'PATCH';
  path: string;
  body?: object;
}

export function joinHtml(fragments: Html[]): Html {
  return { markup: fragments.map((fragment) => fragment.markup).join('') };
}

export function renderList(items: Html[], emptyText: string): Html {
  return items.length > 0 ? joinHtml(items) : html`<p class="muted">${emptyText}</p>`;
}

export function renderButton(label: string, request: ConsoleRequest, className = ''): Html {
  return html`<button class="${className}" data-request="${JSON.stringify(request)}">
    ${label}
  </button>`;
}

/** A segmented control. `options` maps each label to its value. */
export function renderChoice<Value>(
  label: string,
  options: Record<string, Value>,
  selectedValue: Value,
  buildRequest: (value: Value) => ConsoleRequest,
): Html {
  const buttons = Object.entries(options).map(
    ([optionLabel, value]) =>
      html`<button
        aria-pressed="${String(value === selectedValue)}"
        data-request="${JSON.stringify(buildRequest(value))}"
      >
        ${optionLabel}
      </button>`,
  );
  return html`<div class="row">
    <span>${label}</span>
    <div class="segments" role="group" aria-label="${label}">${joinHtml(buttons)}</div>
  </div>`;
}

/** The script replaces the content of a section whenever the server renders it differently. */
export function renderSection(title: string, content: Html, className = 'panel'): Html {
  return html`<section>
    <h2>${title}</h2>
    <div class="${className}" data-region="${title}">${content}</div>
  </section>`;
}
