export { default as NewPanelScreen } from './NewPanelScreen';
