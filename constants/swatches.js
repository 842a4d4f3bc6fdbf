export const TILE_SWATCHES = [
    { name: 'Blue', color: '#1A8FB8' },
    { name: 'Green', color: '#2E9E6B' },
    { name: 'Orange', color: '#E08A2B' },
    { name: 'Pink', color: '#D6457F' },
];

export const SPECTRUM_GRADIENT = ['#FF4D4D', '#FFD54F', '#3DDC97', '#2FB8FF', '#B04DFF'];
