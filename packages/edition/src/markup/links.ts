export type LinkTarget =
  | { kind: 'section'; id: string; path?: string }
  | { kind: 'toc'; id: string }
  /** A defined term: `id` is its glossary entry and `path` its paragraph of § 1.1. */
  | { kind: 'term'; id?: string; path?: string };

/** Ids never hold `#`, so the parts need no encoding. */
export function toHref(target: LinkTarget): string {
  const path = 'path' in target && target.path ? `#${target.path}` : '';
  return `/${target.kind}/${target.id ?? ''}${path}`;
}

export function fromHref(href: string): LinkTarget | undefined {
  const [, kind, id = '', path] = /^\/(section|toc|term)\/([^#]*)(?:#(.*))?$/.exec(href) ?? [];
  if (kind === 'term') return { kind, id: id || undefined, path };
  if (kind === 'section') return { kind, id, path };
  return kind === 'toc' ? { kind, id } : undefined;
}
