/**
 * Creates a pattern that matches any of `labels` with at most one inner character wrong or missing.
 * A label must not contain regular expression syntax.
 */
export function createFuzzyPattern(...labels: string[]): RegExp {
  const variants = labels.flatMap((label) =>
    [...label.slice(1, -1)].map(
      (_, index) => `${label.slice(0, index + 1)}.?${label.slice(index + 2)}`,
    ),
  );
  return new RegExp(variants.join('|'));
}
