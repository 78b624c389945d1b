import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Makes Back a step back within the try-on. A jump to another screen, such as the cart, still leaves. */
export function useStepBack(onBack: () => void) {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'POP_TO' ? navigation.dispatch(action) : onBack(),
  );
}
