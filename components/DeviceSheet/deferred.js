export { default as DeviceSheet } from './DeviceSheet';
