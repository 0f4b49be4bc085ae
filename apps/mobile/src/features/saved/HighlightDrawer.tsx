export type HighlightSubject =
  { highlightId: string } | { sectionId: string; plainText: string; start: number; end: number };

export function HighlightDrawer(_props: { subject: HighlightSubject; onClose(): void }) {
  return null;
}
