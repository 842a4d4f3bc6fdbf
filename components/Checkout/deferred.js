export { default as CheckoutScreen } from './CheckoutScreen';
