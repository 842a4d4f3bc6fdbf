import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/tokens';
import { getLicensedLabel } from '../../utils/license';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

export default function BenefitList({ renewedEndMs, isRenewal }) {
    return (
        <RowGroup style={styles.list}>
            <ListRow icon={LayoutGrid} title="Live panels on every screen" />
            <ListRow icon={Users} title="Share with family and guests" />
            <ListRow
                icon={CalendarCheck}
                title={getLicensedLabel(renewedEndMs)}
                subtitle={isRenewal ? 'If you renew, adding 365 days' : 'If you buy today'}
            />
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: 4, borderWidth: 0, backgroundColor: COLORS.transparent },
});
