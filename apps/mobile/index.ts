import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { startCrashReports } from '@/services/device/crashReports';

startCrashReports();
registerRootComponent(App);
