import { router } from 'expo-router';
import Tablet from 'lucide-react-native/icons/tablet';
import Button from '../Button';

export default function WallDisplayButton() {
    return (
        <Button
            label="Use as a wall display"
            icon={Tablet}
            variant="plain"
            onPress={() => router.push('/wall-display')}
        />
    );
}
