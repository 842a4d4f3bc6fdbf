export { default as KioskScreen } from './KioskScreen';
