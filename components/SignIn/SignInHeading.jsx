import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/tokens';
import AppText from '../AppText';
import Logo from '../Logo';

export default function SignInHeading({ title, children }) {
    return (
        <View style={styles.heading}>
            <Logo size={68} />
            <AppText role="heading" variant="pageTitle" maxFontSizeMultiplier={1.3} style={styles.title}>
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
    title: { marginTop: 24, marginBottom: 10, fontSize: 42, lineHeight: 50 },
    description: { fontSize: 17, lineHeight: 23 },
});
