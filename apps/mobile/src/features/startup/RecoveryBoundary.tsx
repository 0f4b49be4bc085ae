import { messageOf } from '@avregs/edition/errors';
import { Component, type ReactNode } from 'react';

import { reportCrash } from '../crashReports/startCrashReports';
import { RecoveryPage } from './RecoveryPage';

/** A failed read throws while rendering, so damaged content leads here and not to a blank page. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, { cause?: string }> {
  override state: { cause?: string } = {};

  static getDerivedStateFromError(error: unknown) {
    return { cause: messageOf(error) };
  }

  override componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  override render() {
    const { cause } = this.state;
    return cause === undefined ? this.props.children : <RecoveryPage cause={cause} />;
  }
}
