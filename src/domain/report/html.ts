/** Markup that is safe to embed. Only the html template tag creates it. */
class Html {
  readonly #markup: string;

  constructor(markup: string) {
    this.#markup = markup;
  }

  toString(): string {
    return this.#markup;
  }
}

export type { Html };

/** false and null produce no markup, for conditional parts. */
type HtmlValue = Html | string | number | false | null | HtmlValue[];

function escapeText(text: string): string {
  // NUL is escaped as well, because it would terminate the string in native code.
  return text.replace(/[&<>"'\0]/g, match => `&#${match.charCodeAt(0)};`);
}

function toMarkup(value: HtmlValue | undefined): string {
  if (value instanceof Html) {
    return value.toString();
  }
  if (Array.isArray(value)) {
    return value.map(toMarkup).join('');
  }
  return value === false ? '' : escapeText(String(value ?? ''));
}

/** A template tag that escapes every interpolated string, for element content and quoted attributes. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return new Html(
    literals
      .map((literal, index) => literal + toMarkup(values[index]))
      .join(''),
  );
}
