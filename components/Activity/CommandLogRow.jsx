import { useCalendars } from 'expo-localization';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { TONE_COLORS } from '../../constants/tokens';
import { useSessionStore } from '../../stores/session';
import { describeLoggedAction, describeLoggedFailure } from '../../utils/commandLog';
import { formatClockTime } from '../../utils/timeFormat';
import { getTintStyle } from '../../utils/tint';
import AppText from '../AppText';
import IconDisc from '../IconDisc';
import ListRow from '../ListRow';

const RESULT_APPEARANCES = {
    ok: { Icon: Check, color: TONE_COLORS.success },
    failed: { Icon: TriangleAlert, color: TONE_COLORS.warning },
    denied: { Icon: Ban, color: TONE_COLORS.error },
};

function CommandLogRow({ commandLog }) {
    const { userId, userName, kioskName, result, at } = commandLog;
    const isCurrentUser = useSessionStore((state) => state.user?.id === userId);
    const { Icon, color } = RESULT_APPEARANCES[result];
    const failure = describeLoggedFailure(commandLog);
    const [{ uses24hourClock }] = useCalendars();
    const { digits, period } = formatClockTime(new Date(at), uses24hourClock);
    const timeText = `${digits} ${period}`.trim();
    return (
        <ListRow
            accessible
            leading={
                <IconDisc backgroundColor={getTintStyle(color).backgroundColor}>
                    <Icon size={18} color={color} />
                </IconDisc>
            }
            title={describeLoggedAction(commandLog)}
            subtitle={
                <>
                    {failure && <AppText variant="caption" color={color}>{`${failure}\n`}</AppText>}
                    {timeText} · {kioskName ?? (isCurrentUser ? 'You' : userName)}
                </>
            }
        />
    );
}

export default memo(CommandLogRow);
