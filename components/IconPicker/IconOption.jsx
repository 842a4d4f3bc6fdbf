import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../constants/tokens';
import TileIcon from '../Tiles/TileIcon';
import Touchable from '../Touchable';

function IconOption({ iconId, size, isSelected, onSelect }) {
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={iconId.replaceAll('-', ' ')}
            onPress={() => onSelect(iconId)}
            style={[styles.option, { width: size, height: size }, isSelected && styles.optionSelected]}
        >
            <TileIcon iconId={iconId} size={26} color={COLORS.text} />
        </Touchable>
    );
}

export default memo(IconOption);

const styles = StyleSheet.create({
    option: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.row,
        backgroundColor: COLORS.fill,
    },
    optionSelected: { backgroundColor: COLORS.accent },
});
