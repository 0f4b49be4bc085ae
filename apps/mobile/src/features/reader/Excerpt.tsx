export function Excerpt(_props: { bodyHtml: string }) {
  return null;
}
