import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import { navigateBack } from '../services/navigation';
import AppText from './AppText';
import IconButton from './IconButton';

/** A title row. `backHref` adds a Back button, and `children` are the actions at the end. */
export default function ScreenHeader({
    title,
    subtitle,
    backHref,
    color,
    secondaryColor,
    buttonColor,
    style,
    children,
}) {
    return (
        <View style={[styles.header, style]}>
            {backHref && (
                <IconButton
                    icon={ChevronLeft}
                    label="Back"
                    color={color}
                    backgroundColor={buttonColor}
                    onPress={() => navigateBack(backHref)}
                />
            )}
            <View style={styles.textBlock}>
                <AppText role="heading" variant="title" color={color} numberOfLines={1}>
                    {title}
                </AppText>
                {typeof subtitle === 'string' ? (
                    <AppText variant="caption" color={secondaryColor} numberOfLines={1}>
                        {subtitle}
                    </AppText>
                ) : (
                    subtitle
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.gap,
        paddingHorizontal: SPACING.gutter,
        paddingVertical: 16,
    },
    textBlock: { flex: 1 },
});
