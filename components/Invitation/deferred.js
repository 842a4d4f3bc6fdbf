export { default as InvitationScreen } from './InvitationScreen';
