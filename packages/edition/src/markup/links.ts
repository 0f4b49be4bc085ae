export type LinkTarget =
  | { kind: 'section'; id: string; path?: string }
  | { kind: 'toc'; id: string }
  /**
   * A defined term. `id` is its glossary entry. It has a `path` in § 1.1, which starts with a
   * bracket, or an `item`, which is a path within the entry and never does.
   */
  | { kind: 'term'; id?: string; path?: string; item?: string };

/** Ids never hold `#`, so the parts need no encoding. */
export function toHref(target: LinkTarget): string {
  const { path, item } = { path: undefined, item: undefined, ...target };
  const place = path || item;
  return `/${target.kind}/${target.id ?? ''}${place ? `#${place}` : ''}`;
}

export function fromHref(href: string): LinkTarget | undefined {
  const [, kind, id = '', path] = /^\/(section|toc|term)\/([^#]*)(?:#(.*))?$/.exec(href) ?? [];
  if (kind === 'term') {
    const place = !path || path.startsWith('(') ? { path } : { item: path };
    return { kind, id: id || undefined, ...place };
  }
  if (kind === 'section') return { kind, id, path };
  return kind === 'toc' ? { kind, id } : undefined;
}
