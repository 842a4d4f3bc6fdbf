import { StyleSheet, View } from 'react-native';
import { MAX_WIDTHS_PX, SPACING } from '../../constants/tokens';
import { useFormFactor } from '../../hooks/useFormFactor';
import { usePanels } from '../../hooks/usePanels';
import DetailScreen from '../DetailScreen';
import FormScrollView from '../FormScrollView';
import MissingItemScreen from '../MissingItemScreen';
import InvitationForm from './InvitationForm';
import ShareList from './ShareList';

const TWO_COLUMN_WIDTH_PX = 1000;

export default function SharingScreen({ panelId }) {
    const query = usePanels();
    const hasTwoColumns = useFormFactor().width >= TWO_COLUMN_WIDTH_PX;
    const maxWidth = hasTwoColumns ? TWO_COLUMN_WIDTH_PX : MAX_WIDTHS_PX.page;
    const panel = query.data?.find(({ id, role }) => id === panelId && role === 'owner');

    if (!panel) return <MissingItemScreen query={query} title="Panel" backHref="/panels" />;
    return (
        <DetailScreen
            title={`Share ${panel.name}`}
            subtitle={panel.locationName}
            backHref="/panels"
            maxWidth={maxWidth}
        >
            <FormScrollView maxWidth={maxWidth}>
                <View style={[styles.group, hasTwoColumns && styles.row]}>
                    <View style={hasTwoColumns && styles.formColumn}>
                        <InvitationForm panelId={panelId} />
                    </View>
                    <View style={[styles.group, hasTwoColumns && styles.listColumn]}>
                        <ShareList panel={panel} />
                    </View>
                </View>
            </FormScrollView>
        </DetailScreen>
    );
}

const styles = StyleSheet.create({
    group: { gap: SPACING.gutter },
    row: { flexDirection: 'row' },
    formColumn: { width: MAX_WIDTHS_PX.form },
    listColumn: { flex: 1 },
});
