import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Minimize from 'lucide-react-native/icons/minimize';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { getHomePanelId, requestKioskExit, switchPanel, useKioskStore } from '../../stores/kioskStore';
import AppText from '../AppText';
import IconButton from '../IconButton';

/** The title row in kiosk mode. `children` come before the exit button. */
export default function KioskHeader({ title, subtitle, palette = {}, children }) {
    const panelId = useKioskStore((state) => state.panelId);
    const homePanelId = useKioskStore((state) => getHomePanelId(state.config));
    const buttonColors = { color: palette.text, backgroundColor: palette.control };
    return (
        <View style={styles.header}>
            {panelId !== homePanelId && (
                <IconButton
                    icon={ChevronLeft}
                    label="Back to start panel"
                    {...buttonColors}
                    onPress={() => switchPanel(homePanelId)}
                />
            )}
            <View style={styles.textBlock}>
                <AppText
                    role="heading"
                    variant="pageTitle"
                    color={palette.text}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                    style={styles.title}
                >
                    {title}
                </AppText>
                <AppText
                    variant="caption"
                    color={palette.secondaryText}
                    numberOfLines={1}
                    style={styles.subtitle}
                >
                    {subtitle}
                </AppText>
            </View>
            {children}
            <IconButton
                icon={Minimize}
                label="Exit kiosk mode"
                {...buttonColors}
                onPress={requestKioskExit}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        height: 76,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.gap,
        paddingHorizontal: SPACING.gutter,
    },
    textBlock: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: 8 },
    // The padding keeps the last slanted letter from being clipped.
    title: { flexShrink: 1, paddingRight: 4, fontSize: 27, lineHeight: 34 },
    subtitle: { flex: 1 },
});
