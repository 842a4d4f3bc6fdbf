import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import Settings from 'lucide-react-native/icons/settings';

export const TABS = [
    { href: '/panels', label: 'Panels', icon: LayoutGrid },
    { href: '/locations', label: 'Locations', icon: House },
    { href: '/themes', label: 'Themes', icon: Palette },
    { href: '/settings', label: 'Settings', icon: Settings },
];
