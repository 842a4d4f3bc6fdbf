export { default as OpenSourceScreen } from './OpenSourceScreen';
export { default as SessionsScreen } from './SessionsScreen';
export { default as SettingsScreen } from './SettingsScreen';
