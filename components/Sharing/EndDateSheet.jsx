import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDay } from '../../utils/dayFormat';
import { getShareEnd, listEndPresets } from '../../utils/shares';
import Button from '../Button';
import CheckMark from '../CheckMark';
import ErrorText from '../ErrorText';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';
import DateInput from './DateInput';

/** Passes the chosen `endsAt`, or null for no end, to `onSave`. */
export default function EndDateSheet({ endsAt: initialEndsAt = null, onSave, onClose }) {
    const [endsAt, setEndsAt] = useState(initialEndsAt);
    const nowMs = useServerTime();
    const isPast = Date.parse(endsAt) <= nowMs;

    function handleSave() {
        onClose();
        if (endsAt !== initialEndsAt) onSave(endsAt);
    }

    function renderPreset(preset) {
        const isSelected =
            endsAt && preset.endsAt ? isSameDay(endsAt, preset.endsAt) : endsAt === preset.endsAt;
        return (
            <ListRow
                key={preset.label}
                role="radio"
                aria-checked={isSelected}
                title={preset.label}
                value={preset.endsAt && formatDay(preset.endsAt, nowMs)}
                trailing={<CheckMark isChecked={isSelected} />}
                onPress={() => setEndsAt(preset.endsAt)}
            />
        );
    }

    return (
        <Sheet
            title="Access ends"
            subtitle="At midnight after their last day"
            onClose={onClose}
            footer={<Button label="Done" disabled={isPast} onPress={handleSave} />}
        >
            <RowGroup role="radiogroup" aria-label="Access ends">
                {listEndPresets(nowMs).map(renderPreset)}
            </RowGroup>
            <RowGroup>
                <ListRow
                    title="Last day"
                    trailing={
                        <DateInput
                            label="Last day"
                            value={endsAt && new Date(endsAt)}
                            minimumDate={new Date(nowMs)}
                            onChange={(date) => setEndsAt(getShareEnd(date))}
                        />
                    }
                />
            </RowGroup>
            <ErrorText>{isPast && 'Choose today or a later day.'}</ErrorText>
        </Sheet>
    );
}
