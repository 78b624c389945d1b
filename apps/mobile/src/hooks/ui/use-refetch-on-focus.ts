import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

type Refetch = (options: { cancelRefetch: boolean }) => unknown;

/** Screens stay mounted behind others, so coming back to one fetches nothing by itself. */
export function useRefetchOnFocus(refetch: Refetch) {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
