import { StatusBar } from 'expo-status-bar';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/tokens';
import { useEditorInteraction } from '../../hooks/editor/useEditorInteraction';
import { usePanelEditor } from '../../hooks/editor/usePanelEditor';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useThemes } from '../../hooks/useThemes';
import { usePanelStore } from '../../stores/panelStore';
import { createPalette } from '../../utils/palette';
import Banner from '../Banner';
import Sidebar from '../Navigation/Sidebar';
import Screen from '../Screen';
import EditorCanvas from './Canvas/EditorCanvas';
import EditorHeader from './EditorHeader';
import EditorSheets from './EditorSheets';
import EditorToolbar, { TOOLBAR_HEIGHT_PX } from './EditorToolbar';
import TileList from './TileList';

/** From this width, the sidebar and every header action fit beside a docked sheet. */
const FULL_LAYOUT_MIN_WIDTH_PX = 1020;
/** The share of a phone's screen that tile settings cover. The grid scrolls the tile above them. */
const SHEET_HEIGHT_RATIO = 0.6;

export default function PanelEditor({ onDone }) {
    const { width, height, isWide, hasSidebar } = useFormFactor();
    const isCompact = width < FULL_LAYOUT_MIN_WIDTH_PX;
    const isOnline = useIsOnline();
    const isUnreachable = usePanelStore((state) => state.connection === 'unreachable');
    const editor = usePanelEditor();
    const interaction = useEditorInteraction(editor, isCompact);
    const { selectedTile, isListView, handlers } = interaction;
    // An open sheet keeps its docking on rotation, because a remount would lose its typed text.
    const [isDocked, setIsDocked] = useState(isWide);
    if (!interaction.sheet && isDocked !== isWide) setIsDocked(isWide);

    const savedTheme = usePanelStore((state) => state.theme);
    const theme = useThemes().data?.find(({ id }) => id === editor.draft.panel.themeId) ?? savedTheme;
    const palette = useMemo(() => createPalette(theme), [theme]);

    const bottomInset = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
    const toolbarClearance = isCompact ? TOOLBAR_HEIGHT_PX + SPACING.gap : 0;
    const isUnderSheet = !isDocked && interaction.sheet?.name === 'tile';
    const TileView = isListView ? TileList : EditorCanvas;

    return (
        <>
            {hasSidebar && !isCompact && <Sidebar />}
            <Screen
                backgroundColor={palette.background}
                glowColor={palette.glow}
                style={isDocked && interaction.sheet && (isWide ? styles.screenBesideDock : styles.hidden)}
            >
                <StatusBar style={palette.isDark ? 'light' : 'dark'} />
                <EditorHeader
                    editor={editor}
                    palette={palette}
                    isCompact={isCompact}
                    isListView={isListView}
                    handlers={handlers}
                    onDone={onDone}
                />
                {(!isOnline || isUnreachable || editor.saveStatus === 'retrying') && (
                    <Banner
                        style={styles.banner}
                        icon={CloudOff}
                        color={palette.isDark ? undefined : palette.text}
                        message={`${isOnline ? "Can't reach server" : 'Offline'} — keep the app open and your changes will be saved`}
                    />
                )}
                <TileView
                    draft={editor.draft}
                    palette={palette}
                    bottomPadding={
                        bottomInset + (isUnderSheet ? height * SHEET_HEIGHT_RATIO : toolbarClearance)
                    }
                    selectedTileId={selectedTile?.id ?? null}
                    handlers={handlers}
                />
                {isCompact && (
                    <EditorToolbar
                        selectedTile={selectedTile}
                        isListView={isListView}
                        bottom={bottomInset}
                        handlers={handlers}
                        onRedo={editor.canRedo ? editor.actions.redo : undefined}
                    />
                )}
            </Screen>
            <EditorSheets editor={editor} interaction={interaction} theme={theme} isDocked={isDocked} />
        </>
    );
}

const styles = StyleSheet.create({
    // The dock takes the right safe area inset.
    screenBesideDock: { paddingRight: 0 },
    hidden: { display: 'none' },
    banner: { marginHorizontal: SPACING.gutter, marginBottom: 4 },
});
