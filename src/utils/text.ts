/** Formats a count with its noun: "1 order", "2 orders", "2 dishes". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** The first letter or digit of the first two words of `name` that have one. */
export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
