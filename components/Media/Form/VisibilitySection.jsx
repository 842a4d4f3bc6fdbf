import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import AppText from '../../AppText';
import Banner from '../../Banner';
import Section from '../../Section';
import SegmentedControl from '../../SegmentedControl';

const OPTIONS = [
    {
        value: 'owner',
        label: 'Only me',
        hint: 'Paired wall displays and people you share this panel with see "Private".',
    },
    {
        value: 'members',
        label: 'Members',
        hint: 'People and wall displays that can control this panel see it. Viewers see "Private".',
    },
    { value: 'everyone', label: 'Everyone', hint: 'Everyone you share this panel with sees it.' },
];

export default function VisibilitySection({ visibility, mayHoldSecret, onChange }) {
    return (
        <Section title="Who can see it">
            <SegmentedControl
                label="Who can see it"
                options={OPTIONS}
                value={visibility}
                onChange={onChange}
            />
            <AppText variant="caption">{OPTIONS.find(({ value }) => value === visibility).hint}</AppText>
            {mayHoldSecret && visibility !== 'owner' && (
                <Banner
                    icon={TriangleAlert}
                    message="This address may hold a password. Others can keep it even after you stop sharing."
                />
            )}
        </Section>
    );
}
