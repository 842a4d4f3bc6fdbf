import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { COLORS } from '../constants/tokens';
import IconButton from './IconButton';

/** Opens the action menu of the card or row named `subject`. */
export default function MenuButton({ subject, ...buttonProps }) {
    return (
        <IconButton
            icon={EllipsisVertical}
            label={`Options for ${subject}`}
            variant="plain"
            color={COLORS.textSecondary}
            {...buttonProps}
        />
    );
}
