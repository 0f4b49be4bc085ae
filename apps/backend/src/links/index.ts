import { traitsOf, type EditionRows } from '@avregs/edition/format';
import { owningPaths } from '@avregs/edition/markup';

import { runListsOf, type Block } from '../markup/blocks';
import { groupsOf, sectionsOf, type BookDraft, type Reporter } from '../sources/draft';
import { coverageLine, explicitReferences } from './coverage';
import { findManualReferences } from './manualReferences';
import { checkPublisherLinks } from './publisherLinks';
import { ruleReferenceFinder } from './rules/findRuleReferences';
import { matchableText, setLinks, spansOf } from './spans';
import { Targets, type Linkable } from './targets';
import { proseOf, runInHeadLength } from './terms/prose';
import { createTermFinders } from './terms/termFinder';

export type { Linkable };

/** A source note cites sections by the numbers they once had, so nothing in it is linked. */
const linkableBlocks = (blocks: Block[]) =>
  blocks.filter(({ apparatus }) => apparatus !== 'source');

const textsOf = (blocks: Block[]) => linkableBlocks(blocks).flatMap(runListsOf);

function citedIds(blocks: Block[]): Set<string> {
  const links = textsOf(blocks).flatMap(spansOf);
  return new Set(links.flatMap(({ link }) => (link.kind === 'section' ? link.id : [])));
}

/** The linker turns a draft's references and terms into links, and returns who cites what. */
export function createLinker(linkable: Linkable) {
  const targets = new Targets(linkable);
  const termFinderFor = createTermFinders(linkable, targets);

  function linkBlocks(id: string, blocks: Block[], findTerms?: ReturnType<typeof termFinderFor>) {
    const findRuleReferences = ruleReferenceFinder(targets);
    const linked = linkableBlocks(blocks);
    const paths = owningPaths(linked);
    for (const [index, block] of linked.entries()) {
      const place = { id, path: paths[index] ?? '' };
      const prose = new Set(proseOf(block));
      for (const runs of runListsOf(block)) {
        const text = matchableText(runs);
        const found = [
          ...findRuleReferences(text, place),
          ...(traitsOf(id).isCode ? [] : findManualReferences(text, place, targets)),
        ];
        const given = spansOf(runs);
        const references = [...checkPublisherLinks(given, found, text, place, targets), ...found];
        const terms = prose.has(runs)
          ? findTerms?.(text, runInHeadLength(runs), place, references)
          : [];
        const spans = [...references, ...(terms ?? [])];
        if (spans.length + given.length > 0) setLinks(runs, spans);
      }
    }
  }

  return ({ root }: BookDraft, report: Reporter): EditionRows['reference'] => {
    const sections = sectionsOf(root);
    for (const { id, notes } of groupsOf(root)) linkBlocks(id, notes);
    for (const { id, blocks } of sections) linkBlocks(id, blocks, termFinderFor(id, blocks));

    const explicit = sections
      .flatMap(({ blocks }) => textsOf(blocks))
      .flatMap((runs) => explicitReferences(runs, targets));
    if (explicit.length > 0) report(coverageLine(explicit));

    return sections.flatMap(({ id, blocks }) =>
      [...citedIds(blocks)].filter((to) => to !== id).map((to) => ({ to_id: to, from_id: id })),
    );
  };
}
