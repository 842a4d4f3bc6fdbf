import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import Button from '../Button';

export default function OpenInAppButton({ path }) {
    // On the web, Linking.createURL returns the page's own origin rather than the app's scheme.
    const openApp = () => openURL(`${Constants.expoConfig.scheme}://${path}`);
    return <Button label="Open in the app" variant="plain" onPress={openApp} />;
}
