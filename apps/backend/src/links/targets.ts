import { sectionIds, type CfrTitle } from '@avregs/edition/format';
import { exhibitName, readAttributes, stepsOf, type LinkTarget } from '@avregs/edition/markup';

/** Everything that can be linked to, in all three books. */
export interface Linkable {
  sections: { id: string; heading: string; bodyHtml: string }[];
  tocIds: string[];
}

const RESERVED_RANGE = /^(\d+CFR-(\w+))\.(\d+)[a-z]?-\2\.(\d+)[a-z]?$/;
const SFAR_NUMBER = /-SFAR([\d-]+)$/;

/** The part that holds a section or toc node of the regulations. */
export const partOf = (id: string) => /^\d+CFR-(?:Part-)?(\d+[a-z]?)\b/.exec(id)?.[1];

/** `(a)(1)` gives itself and `(a)`; the manual's `c3(a)` gives itself, `c3` and `c`. */
export const lineageOf = (path: string): string[] =>
  stepsOf(path).map((_, dropped, steps) => steps.slice(0, steps.length - dropped).join(''));

function pathsIn(bodyHtml: string): Set<string> {
  return new Set(bodyHtml.split('\n').flatMap((block) => readAttributes(block)['data-path'] ?? []));
}

/** Answers what exists. Every method gives `undefined` for a reference to nothing. */
export class Targets {
  private readonly paths = new Map<string, Set<string>>();
  private readonly exhibits = new Map<string, LinkTarget>();
  private readonly tocIds: Set<string>;
  private readonly reserved = new Map<string, { id: string; from: number; to: number }[]>();
  /** An SFAR is printed in one part, and other parts hold a stub that points there. */
  private readonly fullSfars = new Map<string, { id: string; size: number }>();

  constructor({ sections, tocIds }: Linkable) {
    this.tocIds = new Set(tocIds);
    for (const { id, bodyHtml } of sections) {
      this.paths.set(id, pathsIn(bodyHtml));
      for (const path of this.pathsOf(id)) {
        if (exhibitName(path)) this.exhibits.set(path, { kind: 'section', id, path });
      }
      const [, part, , from, to] = RESERVED_RANGE.exec(id) ?? [];
      if (part) {
        const range = { id, from: Number(from), to: Number(to) };
        this.reserved.set(part, [...(this.reserved.get(part) ?? []), range]);
      }
      const sfar = SFAR_NUMBER.exec(id)?.[1];
      if (sfar && bodyHtml.length > (this.fullSfars.get(sfar)?.size ?? -1)) {
        this.fullSfars.set(sfar, { id, size: bodyHtml.length });
      }
    }
  }

  pathsOf(id: string): ReadonlySet<string> {
    return this.paths.get(id) ?? new Set();
  }

  /** Lands on the paragraph, or else on its nearest ancestor, or else on the section. */
  section(id: string | undefined, path = ''): (LinkTarget & { kind: 'section' }) | undefined {
    if (!id || !this.paths.has(id)) return undefined;
    // The path of a glossary's item is its name, which has no steps.
    const nearest = [path, ...lineageOf(path)].find((candidate) => this.pathsOf(id).has(candidate));
    return nearest ? { kind: 'section', id, path: nearest } : { kind: 'section', id };
  }

  /** A path such as `(2)` that leaves out the labels it shares with the paragraph that cites it. */
  relative(id: string, from: string, path: string): LinkTarget | undefined {
    const candidates = [...lineageOf(from), ''].map((ancestor) => ancestor + path);
    const found = candidates.find((candidate) => this.pathsOf(id).has(candidate));
    return found ? this.section(id, found) : undefined;
  }

  exhibit(path: string): LinkTarget | undefined {
    return this.exhibits.get(path);
  }

  toc(id: string): LinkTarget | undefined {
    return this.tocIds.has(id) ? { kind: 'toc', id } : undefined;
  }

  /** The id of a section such as `91.103`, or of the reserved range that holds its number. */
  ruleId(number: string, title: CfrTitle): string | undefined {
    const id = sectionIds.rule(number, title);
    if (this.paths.has(id)) return id;
    const [part = '', inPart = ''] = id.split('.');
    const place = parseInt(inPart, 10);
    return this.reserved.get(part)?.find(({ from, to }) => from <= place && place <= to)?.id;
  }

  sfarId(number: string): string | undefined {
    return this.fullSfars.get(number)?.id;
  }
}
