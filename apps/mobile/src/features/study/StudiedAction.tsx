export function StudiedAction(_props: { sectionId: string }) {
  return null;
}
