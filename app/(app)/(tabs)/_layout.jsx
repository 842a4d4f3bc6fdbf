import { Tabs } from 'expo-router';
import Sidebar from '../../../components/Navigation/Sidebar';
import TabBar from '../../../components/Navigation/TabBar';
import { useFormFactor } from '../../../hooks/useFormFactor';

export default function TabsLayout() {
    const { hasSidebar } = useFormFactor();
    return (
        <Tabs
            backBehavior="history"
            tabBar={() => (hasSidebar ? <Sidebar /> : <TabBar />)}
            screenOptions={{ headerShown: false, tabBarPosition: hasSidebar ? 'left' : 'bottom' }}
        />
    );
}
