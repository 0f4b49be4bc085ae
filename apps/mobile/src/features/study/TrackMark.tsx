export function TrackMark(_props: { sectionId: string }) {
  return null;
}
