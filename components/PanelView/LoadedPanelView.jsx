import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { usePanelHistory } from '../../hooks/usePanelHistory';
import { usePanelStore } from '../../stores/panelStore';
import { createPalette } from '../../utils/palette';
import { getStaleReason } from '../../utils/panelState';
import Screen from '../Screen';
import EmptyPanelView from './EmptyPanelView';
import PanelGrid from './PanelGrid';
import PanelHeader from './PanelHeader';
import PanelSheets from './PanelSheets';
import StaleBanner from './StaleBanner';

export default function LoadedPanelView() {
    const isFocused = useIsFocused();
    const theme = usePanelStore((state) => state.theme);
    const isEmpty = usePanelStore((state) => state.tiles.every(({ kind }) => kind === 'spacer'));
    const staleReason = usePanelStore(getStaleReason);
    const isStale = staleReason !== null;
    const palette = useMemo(() => createPalette(theme, isStale), [theme, isStale]);
    usePanelHistory();

    return (
        <Screen backgroundColor={palette.background} glowColor={palette.glow}>
            <PanelHeader palette={palette} staleReason={staleReason} />
            <StaleBanner palette={palette} staleReason={staleReason} />
            {isEmpty ? <EmptyPanelView palette={palette} /> : <PanelGrid palette={palette} />}
            {isFocused && <StatusBar style={palette.isDark ? 'light' : 'dark'} />}
            {isFocused && <PanelSheets />}
        </Screen>
    );
}
