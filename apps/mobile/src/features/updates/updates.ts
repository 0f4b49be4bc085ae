import { StorageError } from '@avregs/edition/errors';
import type { Book, Manifest, ManifestEntry } from '@avregs/edition/format';
import { wantsEdition } from '@avregs/edition/install';
import { create } from 'zustand';

import { fetchManifest, hasBackend } from '../../api/backend';
import { UpdateFault } from '../../api/updateFault';
import { activateReadyEditions, listEditions } from '../../db/editionRepository';
import { queryCache } from '../../db/queryCache';
import { confirmCurrent, markAttempt, markLaterFormat } from '../../db/updateRepository';
import { holdTaps } from '../../ui/TapShield';
import { showToast } from '../../ui/toast';
import { reportCrash } from '../crashReports/startCrashReports';
import { EDITIONS_KEY } from '../library/editions';
import { explainExpected, explainFailure } from './explainFailure';
import { fetchEdition } from './fetchEdition';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;

export interface Problem {
  text: string;
  /** `notice` needs the user to act; `quiet` is ordinary, such as having no signal. */
  level: 'quiet' | 'failed' | 'notice';
}

interface Updates {
  activity: 'idle' | 'checking' | 'applying' | { book: Book; percent: number };
  problem?: Problem;
  /** When the server last answered, since launch. */
  checkedAt?: number;
}

export const useUpdates = create<Updates>(() => ({ activity: 'idle' }));

const refreshEditions = () => queryCache.invalidateQueries({ queryKey: EDITIONS_KEY });

function showProgress(book: Book, fraction: number) {
  const { activity } = useUpdates.getState();
  const percent = Math.floor(fraction * 100);
  if (typeof activity === 'object' && activity.book === book && activity.percent === percent)
    return;
  useUpdates.setState({ activity: { book, percent } });
}

const hasKind = (error: unknown, kind: UpdateFault['kind']) =>
  error instanceof UpdateFault && error.kind === kind;

function explainAndReport(error: unknown): string {
  if (!explainExpected(error)) reportCrash(error);
  return explainFailure(error);
}

function problemOf(error: unknown, otherwise: Problem['level']): Problem {
  const needsUser = hasKind(error, 'space') || error instanceof StorageError;
  return { level: needsUser ? 'notice' : otherwise, text: explainAndReport(error) };
}

/** All that the manifest says is noted first, so that it stands if the app ends mid-download. */
async function noteManifest({ editions, laterFormats = [] }: Manifest): Promise<ManifestEntry[]> {
  for (const entry of editions) await confirmCurrent(entry);
  const held = await listEditions();
  const wanted = editions.filter((entry) => wantsEdition(entry, held));
  for (const entry of wanted) await markAttempt(entry, 'downloading');
  for (const { book, format } of laterFormats) {
    if (!editions.some((entry) => entry.book === book)) await markLaterFormat(book, format);
  }
  return wanted;
}

async function takeEntry(entry: ManifestEntry): Promise<Problem[]> {
  try {
    showProgress(entry.book, 0);
    await fetchEdition(entry, (fraction) => showProgress(entry.book, fraction));
    return [];
  } catch (error) {
    return [problemOf(error, 'failed')];
  } finally {
    await refreshEditions();
  }
}

/** Never throws. One book's failure holds back no other. */
export async function checkForUpdates(): Promise<void> {
  if (!hasBackend || useUpdates.getState().activity !== 'idle') return;
  useUpdates.setState({ activity: 'checking', problem: undefined });
  try {
    const wanted = await noteManifest(await fetchManifest()).finally(refreshEditions);
    const problems: Problem[] = [];
    for (const entry of wanted) problems.push(...(await takeEntry(entry)));
    const problem = problems.find(({ level }) => level === 'notice') ?? problems[0];
    useUpdates.setState({ activity: 'idle', problem, checkedAt: Date.now() });
  } catch (error) {
    // An attempt with no signal is not the day's check.
    if (!hasKind(error, 'offline')) useUpdates.setState({ checkedAt: Date.now() });
    useUpdates.setState({ activity: 'idle', problem: problemOf(error, 'quiet') });
  }
}

export function checkIfDue(): void {
  // The distance counts either way, so that setting the clock back doesn't stop the checks.
  const { checkedAt = 0 } = useUpdates.getState();
  if (Math.abs(Date.now() - checkedAt) >= ONE_DAY_MS) void checkForUpdates();
}

export async function applyUpdate(): Promise<void> {
  if (useUpdates.getState().activity !== 'idle') return;
  holdTaps();
  useUpdates.setState({ activity: 'applying' });
  try {
    await activateReadyEditions();
    // Dropped and not just marked stale: a number may now stand for another text.
    await queryCache.resetQueries();
    showToast({ text: 'Your library is updated.' });
  } catch (error) {
    showToast({ text: `The update could not be applied. ${explainAndReport(error)}` });
  } finally {
    useUpdates.setState({ activity: 'idle' });
  }
}
