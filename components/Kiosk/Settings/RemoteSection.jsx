import Code from 'lucide-react-native/icons/code';
import KeySquare from 'lucide-react-native/icons/key-square';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState } from 'react';
import { sendKioskStatus } from '../../../stores/kioskStatus';
import { useKioskConfig } from '../../../stores/kioskStore';
import ListRow from '../../ListRow';
import RowGroup from '../../RowGroup';
import Section from '../../Section';
import ConfigToggleRow from './ConfigToggleRow';
import ScriptTokenSheet from './ScriptTokenSheet';

export default function RemoteSection() {
    const [isTokenSheetOpen, setIsTokenSheetOpen] = useState(false);
    const { jsInterface } = useKioskConfig();
    return (
        <Section title="Remote control">
            <RowGroup>
                <ConfigToggleRow
                    name="remoteAdmin"
                    icon={RadioTower}
                    title="Remote admin"
                    subtitle="From your other devices"
                    onChanged={sendKioskStatus}
                />
                <ConfigToggleRow
                    name="jsInterface"
                    icon={Code}
                    title="Scripting interface"
                    subtitle="From your own scripts"
                    onChanged={sendKioskStatus}
                />
                {jsInterface && (
                    <ListRow
                        icon={KeySquare}
                        title="Scripting token"
                        hasChevron
                        onPress={() => setIsTokenSheetOpen(true)}
                    />
                )}
            </RowGroup>
            {isTokenSheetOpen && <ScriptTokenSheet onClose={() => setIsTokenSheetOpen(false)} />}
        </Section>
    );
}
