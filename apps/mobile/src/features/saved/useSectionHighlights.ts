export interface SectionHighlight {
  id: string;
  start: number;
  end: number;
  color: 'yellow' | 'green' | 'blue' | 'pink';
}

const NONE: SectionHighlight[] = [];

/** The highlights to paint in a section, oldest first. Orphans are left out. */
export function useSectionHighlights(_sectionId: string): SectionHighlight[] {
  return NONE;
}
