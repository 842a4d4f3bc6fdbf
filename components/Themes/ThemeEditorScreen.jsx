import { useLocalSearchParams } from 'expo-router';
import { DEFAULT_THEME } from '../../constants/tokens';
import { usePanels } from '../../hooks/usePanels';
import { useThemes } from '../../hooks/useThemes';
import { isOwnedPanel } from '../../utils/panelList';
import MissingItemScreen from '../MissingItemScreen';
import ThemeForm from './ThemeForm';

const UNSAVED_THEME = { name: '', ...DEFAULT_THEME };

/** Edits the theme of the route's `id`, or a new one on a route without it. */
export default function ThemeEditorScreen() {
    const { id } = useLocalSearchParams();
    const themesQuery = useThemes();
    const panelsQuery = usePanels();
    const { data: themes = [] } = themesQuery;
    const theme = id ? themes.find((candidate) => candidate.id === id) : UNSAVED_THEME;

    if (!theme || !panelsQuery.data) {
        return (
            <MissingItemScreen query={theme ? panelsQuery : themesQuery} title="Theme" backHref="/themes" />
        );
    }
    return (
        <ThemeForm
            key={id}
            theme={theme}
            isDefault={theme === themes[0]}
            panels={panelsQuery.data.filter(isOwnedPanel)}
        />
    );
}
