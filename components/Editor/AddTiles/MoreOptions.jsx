import { createTemplate } from '../../../utils/editor/tileTemplates';
import RowGroup from '../../RowGroup';
import SectionLabel from '../../SectionLabel';
import OptionRow from './OptionRow';
import PanelLinkOptions from './PanelLinkOptions';

export default function MoreOptions({ panel, selection }) {
    const header = (
        <>
            <RowGroup>
                <OptionRow template={createTemplate('clock')} detail="Time and date" selection={selection} />
                <OptionRow template={createTemplate('spacer')} detail="An empty cell" selection={selection} />
            </RowGroup>
            <SectionLabel>Link to another panel</SectionLabel>
        </>
    );
    return <PanelLinkOptions panel={panel} selection={selection} header={header} />;
}
