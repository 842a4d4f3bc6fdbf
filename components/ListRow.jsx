import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/tokens';
import AppText from './AppText';
import IconDisc from './IconDisc';
import Touchable from './Touchable';

export default function ListRow({
    icon: Icon,
    leading,
    title,
    subtitle,
    value,
    trailing,
    hasChevron = false,
    color = COLORS.text,
    style,
    ...containerProps
}) {
    const Container = containerProps.onPress ? Touchable : View;
    return (
        <Container style={[styles.row, (Icon || leading) && styles.rowTall, style]} {...containerProps}>
            {leading}
            {Icon && (
                <IconDisc>
                    <Icon size={19} color={color} />
                </IconDisc>
            )}
            <View style={styles.textBlock}>
                <AppText variant="label" color={color} numberOfLines={2}>
                    {title}
                </AppText>
                {subtitle ? (
                    <AppText variant="caption" numberOfLines={2}>
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
            {value != null && (
                <AppText variant="caption" numberOfLines={2} style={styles.value}>
                    {value}
                </AppText>
            )}
            {trailing}
            {hasChevron && <ChevronRight size={18} color={COLORS.textSecondary} />}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 54, paddingVertical: 8 },
    rowTall: { minHeight: 66 },
    textBlock: { flex: 1 },
    value: { maxWidth: '55%', textAlign: 'right' },
});
