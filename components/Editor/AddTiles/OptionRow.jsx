import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import { describeTile } from '../../../utils/tiles/describeTile';
import CheckMark from '../../CheckMark';
import ListRow from '../../ListRow';
import TileIconDisc from '../TileIconDisc';

/** `selection` is `{isSelected, isOnPanel, toggle}`, each a function of a template. */
export default function OptionRow({ template, device, scene, detail, selection }) {
    const { label, iconId } = describeTile(template, { device, scene });
    const isSelected = selection.isSelected(template);
    const notes = compact([detail, selection.isOnPanel(template) && 'already on this panel']);
    return (
        <ListRow
            role="checkbox"
            aria-checked={isSelected}
            leading={<TileIconDisc iconId={iconId} />}
            title={label}
            subtitle={upperFirst(notes.join(' · '))}
            trailing={<CheckMark isChecked={isSelected} />}
            onPress={() => selection.toggle(template)}
        />
    );
}
