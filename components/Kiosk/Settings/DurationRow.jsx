import { useState } from 'react';
import { updateKioskConfig } from '../../../stores/kioskStore';
import Button from '../../Button';
import Chip from '../../Chip';
import ChoiceGroup from '../../ChoiceGroup';
import ListRow from '../../ListRow';
import RowGroup from '../../RowGroup';
import Sheet from '../../Sheet';
import Stepper from '../../Stepper';

const IDLE_MINUTE_RANGE = { min: 0, max: 240 };
const PRESET_MINUTES = [0, 1, 2, 5, 10, 15, 30, 60, 120, 240];

function formatMinutes(minutes) {
    if (minutes === 0) return 'Never';
    return minutes % 60 === 0 ? `${minutes / 60} h` : `${minutes} min`;
}

/** Edits the kiosk config's idle time `name`. The sheet opens only if `requestAccess` resolves to true. */
export default function DurationRow({ name, minutes, description, requestAccess = () => true, ...rowProps }) {
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = () => setIsOpen(false);
    const setMinutes = (nextMinutes) => updateKioskConfig({ [name]: nextMinutes });

    return (
        <>
            <ListRow
                {...rowProps}
                value={formatMinutes(minutes)}
                hasChevron
                onPress={async () => setIsOpen(await requestAccess())}
            />
            {isOpen && (
                <Sheet
                    title={rowProps.title}
                    subtitle={description}
                    footer={<Button label="Done" onPress={closeSheet} />}
                    onClose={closeSheet}
                >
                    <ChoiceGroup label="After no touch for" role="radiogroup">
                        {PRESET_MINUTES.map((preset) => (
                            <Chip
                                key={preset}
                                role="radio"
                                label={formatMinutes(preset)}
                                isSelected={preset === minutes}
                                onPress={() => setMinutes(preset)}
                            />
                        ))}
                    </ChoiceGroup>
                    <RowGroup>
                        <ListRow
                            title="Exact time"
                            trailing={
                                <Stepper
                                    label="Minutes"
                                    value={minutes}
                                    {...IDLE_MINUTE_RANGE}
                                    formatValue={formatMinutes}
                                    onChange={setMinutes}
                                />
                            }
                        />
                    </RowGroup>
                </Sheet>
            )}
        </>
    );
}
