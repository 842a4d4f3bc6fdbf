export { default as PairedHomeScreen } from '../Pairing/PairedHomeScreen';
export { default as PairScreen } from '../Pairing/PairScreen';
export { default as WallDisplayScreen } from '../Pairing/WallDisplayScreen';
export { default as ScreensScreen } from '../Screens/ScreensScreen';
export { default as KioskScreen } from './KioskScreen';
export { default as KioskSettingsScreen } from './Settings/KioskSettingsScreen';
