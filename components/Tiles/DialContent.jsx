import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/tokens';
import { getDialLayout } from '../../utils/tiles/tileLayout';
import Dial from './Dial';
import TileIcon from './TileIcon';
import TileText from './TileText';

export default function DialContent({ description, box, colors }) {
    const { titleSize, size, top, left, steppers } = getDialLayout(description, box);

    return (
        <>
            <View style={styles.header}>
                <TileText size={titleSize} color={colors.text} weight="semiBold" style={styles.title}>
                    {description.label}
                </TileText>
                {description.badgeIconId && (
                    <TileIcon iconId={description.badgeIconId} size={titleSize} color={colors.stateText} />
                )}
                <TileIcon iconId={description.iconId} size={titleSize * 1.25} color={colors.accentText} />
            </View>
            <View style={[styles.dial, { top, left }]}>
                <Dial dial={description.dial} size={size} colors={colors} />
            </View>
            {steppers.map(({ direction, frame }) => (
                <View key={direction} style={[styles.stepper, frame, { backgroundColor: colors.track }]}>
                    <TileIcon
                        iconId={direction > 0 ? 'plus' : 'minus'}
                        size={frame.width / 2}
                        color={colors.text}
                    />
                </View>
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    title: { flex: 1 },
    dial: { position: 'absolute' },
    stepper: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.capsule,
    },
});
