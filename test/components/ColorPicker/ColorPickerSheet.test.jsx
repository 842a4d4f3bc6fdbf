import { fireEvent, screen } from '@testing-library/react-native';
import ColorPickerSheet from '../../../components/ColorPicker/ColorPickerSheet';
import { renderWithProviders } from '../../support/renderApp';

function enterHexColor(text) {
    const onChange = jest.fn();
    renderWithProviders(
        <ColorPickerSheet title="Color" color="#000000" onChange={onChange} onClose={jest.fn()} />,
    );
    fireEvent.changeText(screen.getByLabelText('Hex color'), text);
    fireEvent(screen.getByLabelText('Hex color'), 'blur');
    return onChange;
}

test.each(['abc', '#ABC', ' #aabbcc '])('reads "%s" as #AABBCC', (text) => {
    expect(enterHexColor(text)).toHaveBeenCalledWith('#AABBCC');
    expect(screen.getByLabelText('Hex color')).toHaveDisplayValue('#AABBCC');
});

test.each(['', 'red', '#abcd', '#aabbccdd'])('rejects "%s" and keeps the text', (text) => {
    expect(enterHexColor(text)).not.toHaveBeenCalled();
    expect(screen.getByText('Enter a color like #7B3FD0 or #ABC.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hex color')).toHaveDisplayValue(text);
});
