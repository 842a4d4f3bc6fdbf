import Button from '../Button';
import Sheet from '../Sheet';
import ColorPickerPanel from './ColorPickerPanel';

export default function ColorPickerSheet({ title, color, onChange, onClose }) {
    return (
        <Sheet
            title={title}
            onClose={onClose}
            footer={<Button label="Done" size="large" onPress={onClose} />}
        >
            <ColorPickerPanel color={color} onChange={onChange} />
        </Sheet>
    );
}
