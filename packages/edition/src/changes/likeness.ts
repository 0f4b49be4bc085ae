/** From 0, nothing shared, to 1, the same members. */
export function likeness<Member>(a: ReadonlySet<Member>, b: ReadonlySet<Member>): number {
  const [small, large] = a.size < b.size ? [a, b] : [b, a];
  let shared = 0;
  for (const member of small) if (large.has(member)) shared += 1;
  return shared === 0 ? 0 : (2 * shared) / (a.size + b.size);
}
