export interface Markup {
  source: string;
}

type Interpolation = string | number | Markup | Markup[];

function renderValue(value: Interpolation): string {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (typeof value === 'object') {
    return value.source;
  }
  return String(value).replace(
    /[&<>"']/g,
    character => `&#${character.charCodeAt(0)};`,
  );
}

/** A template tag that escapes every value that is not itself `Markup`. */
export function html(
  strings: TemplateStringsArray,
  ...values: Interpolation[]
): Markup {
  return {
    source: values.reduce<string>(
      (source, value, index) =>
        source + renderValue(value) + strings[index + 1],
      strings[0],
    ),
  };
}
