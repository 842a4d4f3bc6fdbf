import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { recordActivity } from '../stores/kioskStore';

export default function RootView({ children }) {
    return <GestureHandlerRootView onTouchStart={recordActivity}>{children}</GestureHandlerRootView>;
}
