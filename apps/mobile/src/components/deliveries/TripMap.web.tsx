// react-native-maps has no browser version.
export { TripSketch as TripMap } from './TripSketch';
