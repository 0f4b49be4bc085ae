import type { ReactNode } from 'react';

export function HtmlProvider({ children }: { children: ReactNode }) {
  return children;
}
