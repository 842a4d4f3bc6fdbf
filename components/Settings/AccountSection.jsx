import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { updateCurrentUser } from '../../services/api/account';
import ListRow from '../ListRow';
import RenameSheet from '../RenameSheet';
import RowGroup from '../RowGroup';
import Section from '../Section';

export default function AccountSection() {
    const { displayName, email } = useCurrentUser();
    const [isRenaming, setIsRenaming] = useState(false);
    return (
        <Section title="Account">
            <RowGroup>
                <ListRow
                    icon={UserRound}
                    title={displayName}
                    subtitle="Your name on shared panels"
                    hasChevron
                    onPress={() => setIsRenaming(true)}
                />
                <ListRow icon={Mail} title={email} subtitle="Sign-in codes go to this address" />
                <ListRow
                    icon={MonitorSmartphone}
                    title="Signed-in devices"
                    hasChevron
                    onPress={() => router.navigate('/settings/devices')}
                />
            </RowGroup>
            {isRenaming && (
                <RenameSheet
                    title="Your name"
                    name={displayName}
                    saveName={({ name }) => updateCurrentUser({ displayName: name })}
                    onClose={() => setIsRenaming(false)}
                />
            )}
        </Section>
    );
}
