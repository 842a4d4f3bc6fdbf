import { useLocalSearchParams } from 'expo-router';
import { createDeferredComponent } from '../../../../components/createDeferredComponent';

const CheckoutScreen = createDeferredComponent('CheckoutScreen');

export default function CheckoutRoute() {
    return <CheckoutScreen locationId={useLocalSearchParams().id} />;
}
