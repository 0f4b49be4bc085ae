/**
 * Metro runs a module when one of its exports is first read. This reads each in a task of its own,
 * so that large libraries load while the app waits for the database, and not all in one frame.
 */
export function loadAhead([read, ...rest]: (() => unknown)[]): void {
  if (!read) return;
  setTimeout(() => {
    read();
    loadAhead(rest);
  });
}
