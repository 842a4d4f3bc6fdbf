import { formatAge } from '../../utils/text';
import { listOtherReadings } from '../../utils/tiles/deviceReadings';
import AppText from '../AppText';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

export default function ReadingList({ tile, device, hasControls, nowMs }) {
    const readings = listOtherReadings(tile, device, hasControls);
    if (readings.length === 0) return null;

    return (
        <RowGroup>
            {readings.map(({ key, name, text, updatedAt }) => (
                <ListRow
                    key={key}
                    accessible
                    title={name}
                    subtitle={updatedAt && formatAge(updatedAt, nowMs)}
                    trailing={<AppText>{text}</AppText>}
                />
            ))}
        </RowGroup>
    );
}
