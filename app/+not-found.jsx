import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';

export default function NotFoundRoute() {
    return (
        <Screen>
            <EmptyState
                icon={Compass}
                title="Page not found"
                message="This link may be mistyped or out of date."
            >
                <Button label="Back to panels" variant="secondary" onPress={() => router.replace('/')} />
            </EmptyState>
        </Screen>
    );
}
