import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../constants/tokens';

export default function Card({ style, ...viewProps }) {
    return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    card: {
        padding: 16,
        borderRadius: RADII.card,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.card,
    },
});
