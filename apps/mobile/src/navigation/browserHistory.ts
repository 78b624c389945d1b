import { findFocusedRoute, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackRoutes } from './routes';

/**
 * Lets a browser's Back and Forward buttons move between screens. An address names its screen but
 * opens none: params hold whole objects, such as a checkout, which do not belong in a URL.
 */
export const browserHistory: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: (state) => `/?screen=${findFocusedRoute(state)?.name}`,
  getStateFromPath: () => undefined,
};
