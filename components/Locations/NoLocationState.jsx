import Plus from 'lucide-react-native/icons/plus';
import EmptyState from '../EmptyState';
import TileIllustration from '../TileIllustration';
import ConsentButton from './ConsentButton';

export default function NoLocationState() {
    return (
        <EmptyState
            illustration={<TileIllustration iconId="home" />}
            title="No location linked yet"
            message="Connect your SmartThings home to see its devices here. Free for 14 days."
        >
            <ConsentButton label="Add location" icon={Plus} />
        </EmptyState>
    );
}
