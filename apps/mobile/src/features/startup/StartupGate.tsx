import { useEffect, type ReactNode } from 'react';

import { useEntitlementChecks } from '../pro/entitlement';
import { usePreferences } from '../settings/preferences';
import { useUpdateChecks } from '../updates/useUpdateChecks';
import { DisclaimerPage } from './DisclaimerPage';
import { InstallPage } from './InstallPage';
import { RebuiltPage } from './RebuiltPage';
import { RecoveryBoundary } from './RecoveryBoundary';
import { RecoveryPage } from './RecoveryPage';
import { startApp, useStartup } from './startup';
import { useSpareCopy } from './useSpareCopy';

function Running({ children }: { children: ReactNode }) {
  useUpdateChecks();
  useEntitlementChecks();
  useSpareCopy();
  return <RecoveryBoundary>{children}</RecoveryBoundary>;
}

/** Shows `children` once the disclaimer is accepted and all three books are installed. */
export function StartupGate({ children }: { children: ReactNode }) {
  const accepted = usePreferences((preferences) => preferences.disclaimerAccepted);
  const startup = useStartup();

  useEffect(() => {
    if (accepted) void startApp();
  }, [accepted]);

  if (!accepted) return <DisclaimerPage />;
  switch (startup.phase) {
    case 'opening':
      return null;
    case 'installing':
      return <InstallPage percent={startup.percent} />;
    case 'rebuilt':
      return <RebuiltPage report={startup.report} />;
    case 'failed':
      return <RecoveryPage cause={startup.cause} />;
    case 'ready':
      return <Running>{children}</Running>;
  }
}
