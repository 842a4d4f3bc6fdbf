import { COLORS } from '../constants/tokens';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

/** A sheet of `actions`. Falsy entries are skipped, and choosing one closes the sheet. */
export default function ActionMenu({ title, subtitle, actions, onClose }) {
    function handleSelect(action) {
        onClose();
        action.onPress();
    }

    return (
        <Sheet title={title} subtitle={subtitle} onClose={onClose}>
            <RowGroup>
                {actions.filter(Boolean).map((action) => (
                    <ListRow
                        key={action.label}
                        icon={action.icon}
                        title={action.label}
                        color={action.isDestructive ? COLORS.error : COLORS.text}
                        disabled={action.disabled}
                        onPress={() => handleSelect(action)}
                    />
                ))}
            </RowGroup>
        </Sheet>
    );
}
