import { memo, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import IconOption from './IconOption';

const MIN_OPTION_SIZE_PX = 54;
const GAP_PX = 8;

function IconGrid({ query, iconIds, selectedIconId, onSelect }) {
    const [width, setWidth] = useState(0);
    const columnCount = Math.floor((width + GAP_PX) / (MIN_OPTION_SIZE_PX + GAP_PX));
    const rowHeight = (width + GAP_PX) / columnCount;

    return (
        <View
            testID="icon-grid"
            style={styles.grid}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
            {columnCount > 0 && (
                <FlatList
                    // FlatList cannot change numColumns, and new results must start at the top.
                    key={`${columnCount}:${query}`}
                    data={iconIds}
                    numColumns={columnCount}
                    keyExtractor={(iconId) => iconId}
                    getItemLayout={(_data, index) => ({
                        index,
                        length: rowHeight,
                        offset: rowHeight * index,
                    })}
                    // Each icon is an SVG image to decode, so small batches keep typing responsive.
                    initialNumToRender={2}
                    maxToRenderPerBatch={2}
                    updateCellsBatchingPeriod={0}
                    windowSize={3}
                    keyboardShouldPersistTaps="handled"
                    onScrollBeginDrag={Keyboard.dismiss}
                    columnWrapperStyle={styles.row}
                    renderItem={({ item: iconId }) => (
                        <IconOption
                            iconId={iconId}
                            size={rowHeight - GAP_PX}
                            isSelected={iconId === selectedIconId}
                            onSelect={onSelect}
                        />
                    )}
                />
            )}
        </View>
    );
}

export default memo(IconGrid);

const styles = StyleSheet.create({
    grid: { flex: 1 },
    row: { gap: GAP_PX, marginBottom: GAP_PX },
});
