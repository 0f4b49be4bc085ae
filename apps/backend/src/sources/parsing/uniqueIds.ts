import type { Reporter } from '../draft';

/** Hands out ids. One that a source uses twice gets a count, so that neither text is lost. */
export function uniqueIds(report: Reporter): (wanted: string) => string {
  const uses = new Map<string, number>();
  return (wanted) => {
    const id = wanted.replace(/[#~]/g, '');
    const use = (uses.get(id) ?? 0) + 1;
    uses.set(id, use);
    if (use === 1) return id;
    report(`${id} occurs again and is kept as ${id}~${use}`);
    return `${id}~${use}`;
  };
}
