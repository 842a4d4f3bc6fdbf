import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/tokens';
import Card from './Card';

/** A card with a divider between its children. */
export default function RowGroup({ style, children, ...viewProps }) {
    return (
        <Card style={[styles.group, style]} {...viewProps}>
            {Children.toArray(children).map((row, index) => (
                <View key={row.key} style={index > 0 && styles.divider}>
                    {row}
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    group: { paddingVertical: 0 },
    divider: { borderTopWidth: 1, borderTopColor: COLORS.fill },
});
