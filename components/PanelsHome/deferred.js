export { default as NewPanelScreen } from './NewPanelScreen';
export { default as PanelSheets } from './PanelSheets';
