export { default as LinkLocationScreen } from './LinkLocationScreen';
export { default as LocationScreen } from './LocationScreen';
export { default as LocationsScreen } from './LocationsScreen';
