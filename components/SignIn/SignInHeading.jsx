import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/tokens';
import AppText from '../AppText';
import Logo from '../Logo';

/** `isCompact` leaves room for the keyboard on a small phone. */
export default function SignInHeading({ title, isCompact = false, children }) {
    return (
        <View style={isCompact ? styles.headingCompact : styles.heading}>
            <Logo size={isCompact ? 48 : 68} />
            <AppText
                role="heading"
                variant="pageTitle"
                maxFontSizeMultiplier={1.3}
                style={[styles.title, !isCompact && styles.titleLarge]}
            >
                {title}
            </AppText>
            <AppText color={COLORS.textSecondary} style={styles.description}>
                {children}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { marginBottom: 24 },
    headingCompact: { marginBottom: 8 },
    title: { marginTop: 24, marginBottom: 10 },
    titleLarge: { fontSize: 42, lineHeight: 50 },
    description: { fontSize: 17, lineHeight: 23 },
});
