import { registerRootComponent } from 'expo';

import App from './App';
import { startCrashReports } from './src/features/crashReports/startCrashReports';

startCrashReports();
registerRootComponent(App);
