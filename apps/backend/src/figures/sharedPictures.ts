import type { Picture } from '../markup/blocks';
import { lettersOf, splitCaption } from '../sources/aim/captions';
import type { DraftSection, Reporter } from '../sources/draft';
import { textOf } from '../sources/parsing/runs';

interface Use {
  section: DraftSection;
  picture: Picture;
  caption: string;
  title: string;
}

function usesIn(section: DraftSection): Use[] {
  return section.blocks.flatMap((block) => {
    if (block.kind !== 'figure' || block.caption.length === 0 || !block.picture.stored) return [];
    const title = lettersOf(textOf(splitCaption(block.caption).title));
    return { section, picture: block.picture, caption: textOf(block.caption), title };
  });
}

/** Another section may reprint a figure under a number of its own, or retitle a copy of the file. */
const contradict = (a: Use, b: Use) =>
  a.section === b.section
    ? a.caption !== b.caption
    : a.picture.url === b.picture.url && a.title !== b.title;

/**
 * The FAA's pages can give one picture for "Land Here" and "Do Not Land Here". Nothing says which
 * caption is right, so none shows it.
 */
export function withholdSharedPictures(sections: DraftSection[], report: Reporter): void {
  const byImage = new Map<string | undefined, Use[]>();
  for (const use of sections.flatMap(usesIn)) {
    const hash = use.picture.stored?.hash;
    if (!byImage.get(hash)?.push(use)) byImage.set(hash, [use]);
  }
  for (const uses of byImage.values()) {
    if (!uses.some((use) => uses.some((other) => contradict(use, other)))) continue;
    for (const { section, picture, caption } of uses) {
      Object.assign(picture, { stored: undefined, isShared: true });
      report(
        `Figure withheld, since its picture also has another caption: ${section.citation}, ${caption}: ${picture.url}`,
      );
    }
  }
}
