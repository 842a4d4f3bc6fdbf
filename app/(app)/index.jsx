import { Redirect } from 'expo-router';
import EmptyState from '../../components/EmptyState';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import { useStartHref } from '../../hooks/useStartHref';

export default function StartRoute() {
    const startHref = useStartHref();
    if (startHref) return <Redirect href={startHref} />;
    return (
        <Screen>
            <EmptyState illustration={<Logo size={88} />} title="Tilelight" />
        </Screen>
    );
}
