import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (notify: () => void) => onlineManager.subscribe(notify);

export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
