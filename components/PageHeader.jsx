import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import AppText from './AppText';

/** The large title of a tab. `children` are the actions at the end. */
export default function PageHeader({ overline, title, children }) {
    return (
        <View style={styles.header}>
            <View style={styles.textBlock}>
                <AppText variant="caption" numberOfLines={1} style={styles.overline}>
                    {overline}
                </AppText>
                <AppText role="heading" variant="pageTitle" maxFontSizeMultiplier={1.3}>
                    {title}
                </AppText>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: SPACING.gap,
        paddingTop: 24,
        paddingBottom: 10,
    },
    textBlock: { flexGrow: 1 },
    overline: { minHeight: 18 },
});
