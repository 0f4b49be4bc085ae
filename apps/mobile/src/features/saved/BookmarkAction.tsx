export function BookmarkAction(_props: { sectionId: string }) {
  return null;
}
