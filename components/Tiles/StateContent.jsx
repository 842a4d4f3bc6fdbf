import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/tokens';
import { getChartFrame, getTileLayout } from '../../utils/tiles/tileLayout';
import TileChart from '../History/TileChart';
import TileIcon from './TileIcon';
import TileText from './TileText';
import TileValue from './TileValue';

const MIN_DISC_SIZE = 24;

function renderIcon({ iconId, reading }, { iconSize }, colors) {
    if (iconSize === 0) return null;
    return reading || iconSize < MIN_DISC_SIZE ? (
        <TileIcon iconId={iconId} size={iconSize} color={colors.accentText} />
    ) : (
        <TileIcon iconId={iconId} size={iconSize} color={colors.glyph} discColor={colors.disc} />
    );
}

function renderValue({ reading }, layout, colors) {
    return <TileValue value={reading.value} unit={reading.unit} size={layout.stateSize} colors={colors} />;
}

function renderText(description, layout, colors) {
    const { label, reading, tone, isUnavailable } = description;
    return (
        <>
            {reading && renderValue(description, layout, colors)}
            <TileText
                size={layout.labelSize}
                color={reading || isUnavailable ? colors.stateText : colors.text}
                weight={reading ? 'regular' : 'semiBold'}
                lineCount={layout.labelLineCount}
            >
                {label}
            </TileText>
            {!reading && (
                <TileText
                    size={layout.stateSize}
                    color={colors.stateText}
                    weight={tone === 'alert' || tone === 'alarm' ? 'semiBold' : 'regular'}
                >
                    {layout.visibleState}
                </TileText>
            )}
        </>
    );
}

function renderLevelBar({ level }, { barHeight: height }, colors) {
    const width = `${clamp(level, 0, 1) * 100}%`;
    return (
        <View style={[styles.bar, { height, marginTop: height, backgroundColor: colors.track }]}>
            <View style={[styles.bar, { width, height, backgroundColor: colors.text }]} />
        </View>
    );
}

/** The icon, label and state of a tile, arranged to suit its frame. */
export default function StateContent({ tile, description, box, colors }) {
    const layout = getTileLayout(description, box);
    const icon = renderIcon(description, layout, colors);

    if (layout.arrangement === 'compact') {
        return <View style={styles.compact}>{icon ?? renderValue(description, layout, colors)}</View>;
    }
    if (layout.arrangement === 'row') {
        return (
            <View style={[styles.row, { gap: box.padding }]}>
                {icon}
                <View style={{ width: layout.textWidth }}>{renderText(description, layout, colors)}</View>
            </View>
        );
    }
    const chartFrame = description.reading && tile.w > 1 && getChartFrame(description, layout, box);
    return (
        <>
            {chartFrame && (
                <TileChart tile={tile} frame={chartFrame} radius={box.radius - 1} color={colors.accentText} />
            )}
            {icon}
            <View style={styles.footer}>
                {renderText(description, layout, colors)}
                {layout.barHeight > 0 && renderLevelBar(description, layout, colors)}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    compact: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
    footer: { marginTop: 'auto' },
    bar: { borderRadius: RADII.capsule },
});
