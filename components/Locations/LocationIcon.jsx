import { COLORS, GRADIENTS } from '../../constants/tokens';
import GradientFill from '../GradientFill';
import IconDisc from '../IconDisc';
import TileIcon from '../Tiles/TileIcon';

export default function LocationIcon({ size = 52 }) {
    return (
        <IconDisc size={size} backgroundColor={COLORS.transparent}>
            <GradientFill colors={GRADIENTS.disc} />
            <TileIcon iconId="home" size={size / 2} color={COLORS.white} />
        </IconDisc>
    );
}
