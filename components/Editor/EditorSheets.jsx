import { useEditorPinStore } from '../../stores/editorStore';
import { requestVerification } from '../../stores/verification';
import PinSheet from '../Pin/PinSheet';
import AddTilesSheet from './AddTiles/AddTilesSheet';
import PanelSettingsSheet from './Settings/PanelSettingsSheet';
import TileSettingsSheet from './Settings/TileSettingsSheet';

export default function EditorSheets({ editor, interaction, theme, isDocked }) {
    const { draft, actions } = editor;
    const { sheet, selectedTile, handlers } = interaction;
    const { prompt: pinPrompt, close: closePinPrompt } = useEditorPinStore();
    const sheetProps = { isDocked, onClose: handlers.onCloseSheet };
    const settingsProps = { ...sheetProps, panel: draft.panel, theme, actions };

    async function handleForgotPin() {
        if (await requestVerification()) closePinPrompt(true);
    }

    return (
        <>
            {sheet?.name === 'add' && (
                <AddTilesSheet
                    {...sheetProps}
                    draft={draft}
                    onAdd={(templates) => handlers.onAddTiles(templates, sheet.startCell)}
                />
            )}
            {sheet?.name === 'panel' && <PanelSettingsSheet {...settingsProps} />}
            {sheet?.name === 'tile' && (
                <TileSettingsSheet
                    key={selectedTile.id}
                    {...settingsProps}
                    tile={selectedTile}
                    onCommand={handlers.onCommand}
                />
            )}
            {pinPrompt && (
                <PinSheet
                    tile={pinPrompt.tile}
                    title="This tile has a PIN"
                    onGranted={() => closePinPrompt(true)}
                    onForgotPin={handleForgotPin}
                    onClose={() => closePinPrompt(false)}
                />
            )}
        </>
    );
}
