/** From 0, nothing shared, to 1, the same members. */
export function likeness<Member>(a: ReadonlySet<Member>, b: ReadonlySet<Member>): number {
  const [small, large] = a.size < b.size ? [a, b] : [b, a];
  let shared = 0;
  for (const member of small) if (large.has(member)) shared += 1;
  return shared === 0 ? 0 : (2 * shared) / (a.size + b.size);
}

/** Maps `from` to `to` one to one, taking the best-supported pairs first. */
export function bestPairs<Item>(options: { from: Item; to: Item; score: number }[]) {
  const pairs = new Map<Item, Item>();
  const taken = new Set<Item>();
  for (const { from, to } of options.sort((a, b) => b.score - a.score)) {
    if (pairs.has(from) || taken.has(to)) continue;
    pairs.set(from, to);
    taken.add(to);
  }
  return pairs;
}

/** Maps old items to new ones where a name is not empty and stands once on each side. */
export function namesakes<Item>(olds: Item[], news: Item[], nameOf: (item: Item) => string) {
  const byName = (items: Item[]) => {
    const named = new Map<string, Item | undefined>();
    for (const item of items) {
      const name = nameOf(item);
      if (name) named.set(name, named.has(name) ? undefined : item);
    }
    return named;
  };
  const newByName = byName(news);
  const pairs = new Map<Item, Item>();
  for (const [name, from] of byName(olds)) {
    const to = newByName.get(name);
    if (from && to) pairs.set(from, to);
  }
  return pairs;
}
