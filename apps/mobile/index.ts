import { registerRootComponent } from 'expo';
import { ArClothing } from '@/ArClothing';
import { startCrashReports } from '@/services/device/crashReports';

startCrashReports();
registerRootComponent(ArClothing);
