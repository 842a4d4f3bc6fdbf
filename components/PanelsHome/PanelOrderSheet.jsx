import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import { useState } from 'react';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { useServerMutation } from '../../hooks/useServerMutation';
import { reorderPanels } from '../../services/api/panels';
import { confirmDiscard } from '../../stores/confirmation';
import Button from '../Button';
import Sheet from '../Sheet';
import PanelOrderRow from './PanelOrderRow';

export default function PanelOrderSheet({ locationName, panels, onClose }) {
    const [orderedPanels, setOrderedPanels] = useState(panels);
    const orderedPanelIds = map(orderedPanels, 'id');
    const save = useServerMutation({
        mutationFn: () => reorderPanels(orderedPanelIds),
        failureTitle: "Couldn't save the order",
        onSuccess: () => onClose(),
    });
    const movePanel = ({ from, to }) => setOrderedPanels((current) => reorderItems(current, from, to));

    async function handleClose() {
        if (isEqual(orderedPanelIds, map(panels, 'id')) || (await confirmDiscard())) onClose();
    }

    function renderRow({ item, index }) {
        return (
            <PanelOrderRow
                panel={item}
                isFirst={index === 0}
                isLast={index === orderedPanels.length - 1}
                onMove={(offset) => movePanel({ from: index, to: index + offset })}
            />
        );
    }

    return (
        <Sheet
            title="Reorder panels"
            subtitle={locationName}
            isScrollable={false}
            onClose={handleClose}
            footer={<Button label="Save order" isLoading={save.isPending} onPress={save.mutate} />}
        >
            <ReorderableList
                data={orderedPanels}
                keyExtractor={({ id }) => id}
                renderItem={renderRow}
                onReorder={movePanel}
            />
        </Sheet>
    );
}
