// react-native-maps has no browser version.
export const PinPicker = () => null;
