import { GestureHandlerRootView } from 'react-native-gesture-handler';

export default function RootView({ children }) {
    return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}
