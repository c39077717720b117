import escapeHtml from 'escape-html';

/** Markup that is safe to send. */
export interface Html {
  readonly markup: string;
}

type Part = Html | string | number | null | undefined | false | readonly Part[];

function render(part: Part): string {
  if (typeof part === 'string' || typeof part === 'number') return escapeHtml(String(part));
  if (!part) return '';
  return 'markup' in part ? part.markup : part.map(render).join('');
}

/** A template tag that escapes every value which is not itself the result of `html`. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: String.raw({ raw: literals }, ...parts.map(render)) };
}
