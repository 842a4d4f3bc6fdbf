import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, MAX_WIDTHS_PX, RADII, SHADOWS, SPACING } from '../constants/tokens';
import AppText from './AppText';
import FadeIn from './FadeIn';
import Backdrop from './Overlays/Backdrop';
import Overlay from './Overlays/Overlay';

/** A small centered overlay, open while mounted. `children` are its buttons. */
export default function Dialog({ title, message, onClose, children }) {
    return (
        <Overlay onDismiss={onClose}>
            <FadeIn style={styles.container}>
                <Backdrop onPress={onClose} />
                <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
                    <ScrollView bounces={false} contentContainerStyle={styles.content}>
                        <AppText role="heading" variant="title">
                            {title}
                        </AppText>
                        {message && <AppText color={COLORS.textSecondary}>{message}</AppText>}
                        <View style={styles.actions}>{children}</View>
                    </ScrollView>
                </View>
            </FadeIn>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.gutter },
    dialog: {
        width: '100%',
        maxWidth: MAX_WIDTHS_PX.dialog,
        maxHeight: '90%',
        borderRadius: RADII.sheet,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.dialog,
        boxShadow: SHADOWS.floating,
    },
    content: { gap: 8, padding: 22 },
    actions: { gap: SPACING.gap, marginTop: 14 },
});
