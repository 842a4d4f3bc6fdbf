import ResponsiveColumns from '../../ResponsiveColumns';
import RemoteSection from './RemoteSection';
import ScreenSection from './ScreenSection';
import StartupSection from './StartupSection';

export default function KioskSettingsForm({ header, footer }) {
    return (
        <ResponsiveColumns
            leading={
                <>
                    {header}
                    <StartupSection />
                </>
            }
        >
            <ScreenSection />
            <RemoteSection />
            {footer}
        </ResponsiveColumns>
    );
}
