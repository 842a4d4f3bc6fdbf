import { updateKioskConfig, useKioskConfig } from '../../../stores/kioskStore';
import ListRow from '../../ListRow';
import Toggle from '../../Toggle';

/** A switch for the kiosk config's field `name`. `onChanged` runs after the new value is stored. */
export default function ConfigToggleRow({ name, onChanged, ...rowProps }) {
    const value = useKioskConfig()[name];

    async function handleChange(nextValue) {
        await updateKioskConfig({ [name]: nextValue });
        onChanged?.(nextValue);
    }

    return (
        <ListRow
            {...rowProps}
            trailing={<Toggle label={rowProps.title} value={value} onChange={handleChange} />}
        />
    );
}
