import { roundCoordinate } from '@/lib/charts/geometry';

/** HTML or SVG source. Only this module creates it, so any plain string is treated as text. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type { Markup };

export type MarkupValue = Markup | string | number | false | null | readonly MarkupValue[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

const compactedTemplates = new WeakMap<TemplateStringsArray, string[]>();

function serializeValue(value: MarkupValue): string {
  if (value instanceof Markup) return value.toString();
  if (typeof value === 'string') return value.replace(/[&<>"']/g, (symbol) => ENTITIES[symbol]);
  if (typeof value === 'number') return String(roundCoordinate(value));
  return value ? value.map(serializeValue).join('') : '';
}

function compactTemplate(template: TemplateStringsArray): string[] {
  let literals = compactedTemplates.get(template);
  if (!literals) {
    literals = template.map((literal) => literal.replace(/\n\s*/g, ''));
    compactedTemplates.set(template, literals);
  }
  return literals;
}

/**
 * Tagged template that escapes every string, rounds numbers, joins arrays and drops `false` and
 * `null`. The template's own line breaks and indentation are removed, so break it between tags.
 */
export function markup(template: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  const literals = compactTemplate(template);
  let source = literals[0];
  for (let index = 0; index < values.length; index++) {
    source += serializeValue(values[index]) + literals[index + 1];
  }
  return new Markup(source);
}

/** Entities are not decoded inside `<style>`, so `css` is not escaped and must hold no user text. */
export function renderStyleElement(css: string): Markup {
  return new Markup(`<style>${css}</style>`);
}

export function joinMarkup(items: readonly MarkupValue[], separator: string): Markup {
  return markup`${items.map((item, index) => (index === 0 ? item : [separator, item]))}`;
}
