import { StorageError } from '@avregs/edition/errors';
import { Component, type ReactNode } from 'react';

import { reportCrash } from '../crashReports/startCrashReports';
import { RecoveryPage } from './RecoveryPage';

interface State {
  hasFailed: boolean;
  cause?: string;
}

/** A failed read throws while rendering, and leads here and not to a blank page. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasFailed: false };

  static getDerivedStateFromError(error: unknown): State {
    // Any other message is for a programmer, and the page has its own words for damage.
    const isFitToShow = error instanceof StorageError && error.kind !== 'damaged';
    return { hasFailed: true, cause: isFitToShow ? error.message : undefined };
  }

  override componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  override render() {
    const { hasFailed, cause } = this.state;
    return hasFailed ? <RecoveryPage cause={cause} /> : this.props.children;
  }
}
