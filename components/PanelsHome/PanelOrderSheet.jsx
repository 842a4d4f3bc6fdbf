import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerMutation } from '../../hooks/useServerMutation';
import { reorderPanels } from '../../services/api/panels';
import { getPanelCaption } from '../../utils/panelList';
import Button from '../Button';
import ReorderList from '../ReorderList';
import Sheet from '../Sheet';
import PanelThumbnail from './PanelThumbnail';

function getRowProps(panel) {
    return {
        title: panel.name,
        subtitle: getPanelCaption(panel),
        leading: (
            <View aria-hidden style={styles.thumbnail}>
                <PanelThumbnail
                    tiles={panel.thumbnailTiles}
                    columnCount={panel.columns}
                    theme={panel.theme}
                />
            </View>
        ),
    };
}

export default function PanelOrderSheet({ panels, onClose }) {
    const [orderedPanels, setOrderedPanels] = useState(panels);
    const save = useServerMutation({
        mutationFn: () => reorderPanels(orderedPanels.map(({ id }) => id)),
        failureTitle: "Couldn't save the order",
        onSuccess: () => onClose(),
    });
    return (
        <Sheet
            title="Reorder panels"
            subtitle={orderedPanels[0].locationName}
            isScrollable={false}
            isTall
            onClose={onClose}
            footer={<Button label="Save order" isLoading={save.isPending} onPress={save.mutate} />}
        >
            <ReorderList items={orderedPanels} getRowProps={getRowProps} onChange={setOrderedPanels} />
        </Sheet>
    );
}
