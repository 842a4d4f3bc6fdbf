import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import IconButton from '../IconButton';

export default function ViewModeButton({ isListView, ...buttonProps }) {
    return (
        <IconButton
            icon={isListView ? LayoutGrid : List}
            label={isListView ? 'Show as grid' : 'Show as list'}
            {...buttonProps}
        />
    );
}
