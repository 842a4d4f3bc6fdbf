export { default as PanelEditorScreen } from './PanelEditorScreen';
