import CheckMark from './CheckMark';
import ListRow from './ListRow';

export default function CheckRow({ isChecked, ...rowProps }) {
    return <ListRow aria-checked={isChecked} trailing={<CheckMark isChecked={isChecked} />} {...rowProps} />;
}
