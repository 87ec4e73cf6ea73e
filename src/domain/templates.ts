// Message templates, for the editor's preview. The server renders the messages that are sent.

export const TEMPLATE_VARIABLES = [
  'name',
  'code',
  'stage',
  'rawKg',
  'dryKg',
] as const;
export type TemplateVariable = (typeof TEMPLATE_VARIABLES)[number];

const PLACEHOLDER = /\{([^{}]*)\}/g;

function isTemplateVariable(name: string): name is TemplateVariable {
  return TEMPLATE_VARIABLES.some(variable => variable === name);
}

/** Substitutes in one pass, so braces inside `values` stay text. Unknown variables are kept. */
export function renderTemplate(
  template: string,
  values: Record<TemplateVariable, string>,
): string {
  return template.replace(PLACEHOLDER, (placeholder, name: string) =>
    isTemplateVariable(name) ? values[name] : placeholder,
  );
}

/** Returns each unknown placeholder once, with its braces: `['{weight}']`. */
export function findUnknownVariables(template: string): string[] {
  const placeholders = new Set(template.match(PLACEHOLDER));
  return [...placeholders].filter(
    placeholder => !isTemplateVariable(placeholder.slice(1, -1)),
  );
}
