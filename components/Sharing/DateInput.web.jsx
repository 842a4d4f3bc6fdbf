import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useRef } from 'react';
import { COLORS, FONTS, RADII, TOUCH_TARGET_PX } from '../../constants/tokens';

const MAX_DATE = '2999-12-31';

const INPUT_STYLE = {
    height: TOUCH_TARGET_PX,
    padding: '0 14px',
    border: 0,
    borderRadius: RADII.control,
    backgroundColor: COLORS.fill,
    color: COLORS.text,
    colorScheme: 'dark',
    fontFamily: FONTS.regular,
    fontSize: 16,
};

function formatInputValue(date) {
    return date ? formatISO(date, { representation: 'date' }) : '';
}

export default function DateInput({ label, value, minimumDate, onChange }) {
    const inputRef = useRef(null);
    const inputValue = formatInputValue(value);

    // A partly typed date has an empty value, which a controlled input would overwrite on each key.
    useEffect(() => {
        if (inputRef.current.value !== inputValue) inputRef.current.value = inputValue;
    }, [inputValue]);

    return (
        <input
            ref={inputRef}
            type="date"
            aria-label={label}
            min={formatInputValue(minimumDate)}
            max={MAX_DATE}
            onChange={({ target }) => target.value && onChange(parseISO(target.value))}
            style={INPUT_STYLE}
        />
    );
}
