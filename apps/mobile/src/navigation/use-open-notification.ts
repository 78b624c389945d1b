import type { Notification } from '@ar-clothing/contract';
import { useUser } from '@/hooks/auth/use-session';
import { useMarkRead } from '@/hooks/notifications/use-notifications';
import { useAppNavigation } from './routes';

/** Marks a notification read, and opens what it is about. */
export function useOpenNotification() {
  const navigation = useAppNavigation();
  const productScreen = useUser()?.role === 'retailer' ? 'ProductEditor' : 'ProductDetail';
  const markRead = useMarkRead();
  return ({ id, data: { orderId, productId, deliveryId } }: Pick<Notification, 'id' | 'data'>) => {
    markRead.mutate(id);
    if (orderId) navigation.navigate('OrderDetail', { orderId });
    else if (productId) navigation.navigate(productScreen, { productId });
    else if (deliveryId) navigation.navigate('Tabs', { screen: 'Deliveries' }, { pop: true });
  };
}
