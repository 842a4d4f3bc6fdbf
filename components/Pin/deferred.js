export { default as PinSheet } from './PinSheet';
