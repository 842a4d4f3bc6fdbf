import times from 'lodash/times';
import sharp from 'sharp';

const FRAME_COUNT = 10;
const FRAME_DELAY_MS = 350;

const RAIN_CELLS = [
    { x: 70, y: 250, radius: 62 },
    { x: 140, y: 170, radius: 78 },
    { x: 215, y: 85, radius: 50 },
    { x: 320, y: 285, radius: 30 },
];

const INTENSITY_BANDS = [
    { color: '#1F6F8F', scale: 1 },
    { color: '#3DDC97', scale: 0.68 },
    { color: '#FFD54F', scale: 0.38 },
    { color: '#FF5C6C', scale: 0.16 },
];

function drawFrame(frameIndex) {
    const echoes = INTENSITY_BANDS.flatMap(({ color, scale }) =>
        RAIN_CELLS.map(
            ({ x, y, radius }) =>
                `<circle cx="${x + frameIndex * 11}" cy="${y - frameIndex * 2}" r="${radius * scale}" fill="${color}"/>`,
        ),
    );
    return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="360">
        <filter id="noise" filterUnits="userSpaceOnUse" color-interpolation-filters="sRGB">
            <feTurbulence type="fractalNoise" baseFrequency=".025" numOctaves="2"/>
            <feDisplacementMap in="SourceGraphic" scale="70" xChannelSelector="R" yChannelSelector="G"/>
        </filter>
        <rect width="480" height="360" fill="#151B30"/>
        <path d="M480 40Q390 70 400 150T340 250T300 360H480Z" fill="#0A1022"/>
        <path d="M0 120Q150 150 240 180T395 120M180 0Q250 110 240 180T170 360" fill="none" stroke="#2A3252" stroke-width="3"/>
        <g filter="url(#noise)" opacity=".85">${echoes.join('')}</g>
        ${[70, 140, 210].map((radius) => `<circle cx="240" cy="180" r="${radius}" fill="none" stroke="#fff" stroke-opacity=".16"/>`).join('')}
        <circle cx="240" cy="180" r="6" fill="#fff" stroke="#09091A" stroke-width="3"/>
        <rect y="356" width="${(480 * (frameIndex + 1)) / FRAME_COUNT}" height="4" fill="#C9A8F0"/>
    </svg>`;
}

/** Renders a looping GIF of a rain front that crosses a map. */
export function renderRadarAnimation() {
    const frames = times(FRAME_COUNT, (frameIndex) => Buffer.from(drawFrame(frameIndex)));
    return sharp(frames, { join: { animated: true } })
        .gif({ delay: frames.map(() => FRAME_DELAY_MS), loop: 0, colors: 64, dither: 0, effort: 1 })
        .toBuffer();
}
