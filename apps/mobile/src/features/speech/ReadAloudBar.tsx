export function ReadAloudBar() {
  return null;
}
