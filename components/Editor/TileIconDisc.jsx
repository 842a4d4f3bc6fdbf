import { COLORS } from '../../constants/tokens';
import TileIcon from '../Tiles/TileIcon';

export default function TileIconDisc({ iconId }) {
    return <TileIcon iconId={iconId} size={40} color={COLORS.text} discColor={COLORS.fill} />;
}
