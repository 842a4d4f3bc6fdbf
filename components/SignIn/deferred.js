export { default as SignInScreen } from './SignInScreen';
export { default as VerificationSheet } from './VerificationSheet';
