import { formatDay } from '../../ui/formatDay';
import { FREE_LIMITS, standingOf, type ProFeature } from './access';
import type { Entitlement, ProductId } from './billing';

export const PLAN_WORDS: Record<ProductId, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'a month' },
  sixMonth: { name: '6 months', period: 'every 6 months' },
  annual: { name: 'Annual', period: 'a year' },
  lifetime: { name: 'Lifetime', period: 'once' },
};

export const FEATURE_WORDS: Record<ProFeature, { benefit: string; locked: string }> = {
  study: { benefit: 'Study tracks for ten ratings', locked: 'Study tracks are part of Pro.' },
  changes: { benefit: 'What changed in each update', locked: 'What changed is part of Pro.' },
  readAloud: { benefit: 'Any section read aloud', locked: 'Read aloud is part of Pro.' },
  highlights: { benefit: 'Highlights with notes', locked: 'Highlights are part of Pro.' },
  bookmarks: {
    benefit: 'Unlimited bookmarks',
    locked: `The free plan keeps ${FREE_LIMITS.bookmarks} bookmarks.`,
  },
};

export function describeEntitlement(entitlement: Entitlement, now: number) {
  const standing = standingOf(entitlement, now);
  const title = entitlement.productId ? `Pro, ${PLAN_WORDS[entitlement.productId].name}` : 'Pro';
  switch (standing.kind) {
    case 'free':
      return {
        title: 'Free plan',
        detail: `Read and search everything, and keep ${FREE_LIMITS.bookmarks} bookmarks.`,
      };
    case 'lapsed':
      return { title: 'Pro has ended', detail: 'What you saved stays here to read or delete.' };
    case 'lifetime':
      return { title, detail: 'Never expires.' };
    case 'trial':
      return { title, detail: `Free trial until ${formatDay(standing.until)}.` };
    case 'subscribed':
      return { title, detail: `Active until ${formatDay(standing.until)}.` };
    case 'grace':
      return {
        title,
        detail: `No renewal is confirmed. Pro stays on until ${formatDay(standing.until)}.`,
      };
  }
}
