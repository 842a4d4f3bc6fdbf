import { usePanels } from '../../../hooks/usePanels';
import { createTemplate } from '../../../utils/editor/tileTemplates';
import ListRow from '../../ListRow';
import OptionList from './OptionList';
import OptionRow from './OptionRow';

export default function PanelLinkOptions({ panel, selection, header }) {
    const query = usePanels();
    return (
        <OptionList
            query={query}
            header={header}
            items={query.data?.filter(({ id, role }) => id !== panel.id && role === 'owner')}
            emptyState={
                <ListRow title="No other panels yet" subtitle="Create a second panel to link to it." />
            }
            renderRow={({ id, name, locationName }) => (
                <OptionRow
                    template={createTemplate('panelLink', { targetPanelId: id, targetPanelName: name })}
                    detail={locationName}
                    selection={selection}
                />
            )}
        />
    );
}
