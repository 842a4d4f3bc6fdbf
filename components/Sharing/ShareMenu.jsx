import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import Pointer from 'lucide-react-native/icons/pointer';
import Send from 'lucide-react-native/icons/send';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import ActionMenu from '../ActionMenu';

const ROLE_CHANGES = {
    viewer: { role: 'member', label: 'Let them control', icon: Pointer },
    member: { role: 'viewer', label: 'Make view-only', icon: Eye },
};

export default function ShareMenu({ share, actions, onEndDatePress, onClose }) {
    const { role, label, icon } = ROLE_CHANGES[share.role];
    const menuActions = [
        share.state === 'pending' && {
            label: 'Resend invitation',
            icon: Send,
            onPress: actions.resendInvitation,
        },
        { label, icon, onPress: () => actions.updateShare({ role }) },
        {
            label: share.endsAt ? 'Change end date' : 'Set an end date',
            icon: CalendarClock,
            onPress: onEndDatePress,
        },
        { label: 'Revoke', icon: UserRoundX, isDestructive: true, onPress: actions.confirmRevocation },
    ];
    return (
        <ActionMenu
            title={share.inviteeEmail}
            subtitle={share.userName}
            actions={menuActions}
            onClose={onClose}
        />
    );
}
