export { default as ThemeEditorScreen } from './ThemeEditorScreen';
export { default as ThemesScreen } from './ThemesScreen';
