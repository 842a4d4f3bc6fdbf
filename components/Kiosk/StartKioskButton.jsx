import Maximize from 'lucide-react-native/icons/maximize';
import { startKiosk } from '../../stores/kioskStore';
import IconButton from '../IconButton';

export default function StartKioskButton({ panelId, palette }) {
    return (
        <IconButton
            icon={Maximize}
            label="Full-screen kiosk mode"
            color={palette.text}
            backgroundColor={palette.control}
            onPress={() => startKiosk(panelId)}
        />
    );
}
