export function ReadAloudAction(_props: { sectionId: string }) {
  return null;
}
