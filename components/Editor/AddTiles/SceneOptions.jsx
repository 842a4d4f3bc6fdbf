import Sparkles from 'lucide-react-native/icons/sparkles';
import { useScenes } from '../../../hooks/useScenes';
import { createTemplate } from '../../../utils/editor/tileTemplates';
import EmptyState from '../../EmptyState';
import OptionList from './OptionList';
import OptionRow from './OptionRow';

export default function SceneOptions({ panel, selection }) {
    const query = useScenes(panel.locationId);
    return (
        <OptionList
            query={query}
            items={query.data}
            emptyState={
                <EmptyState
                    icon={Sparkles}
                    title="No scenes yet"
                    message="Create scenes in the SmartThings app, and they appear here."
                />
            }
            renderRow={(scene) => (
                <OptionRow
                    template={createTemplate('scene', { sceneId: scene.id })}
                    scene={scene}
                    selection={selection}
                />
            )}
        />
    );
}
