import { format } from 'date-fns/format';
import times from 'lodash/times';
import sharp from 'sharp';

const WIDTH = 768;
const HEIGHT = 480;
const STAR_COUNT = 26;

function drawStar(index, timeSec) {
    const opacity = 0.4 + 0.3 * Math.sin(timeSec * 1.3 + index * 2.1);
    const x = (index * index * 53 + index * 131) % WIDTH;
    return `<circle cx="${x}" cy="${12 + ((index * 71) % 150)}" r="1.2" fill="#fff" fill-opacity="${opacity}"/>`;
}

function drawCloud({ y, speedPxPerSec }, timeSec) {
    const x = ((timeSec * speedPxPerSec) % (WIDTH + 200)) - 180;
    return `<path d="M${x} ${y}h120m-70 14h110" stroke="#F3B5C4" stroke-opacity=".13" stroke-width="14" stroke-linecap="round"/>`;
}

function drawTree({ x, top, halfWidth }, timeSec) {
    const swayPx = 2.5 * Math.sin(timeSec * 0.9 + x);
    return `<path d="M${x - halfWidth} 374L${x + swayPx} ${top}L${x + halfWidth} 374Z" fill="#0D0A22"/>`;
}

function drawScene(now, isCloseUp) {
    const timeSec = now.getTime() / 1000;
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
        <linearGradient id="sky" x2="0" y2="1">
            <stop stop-color="#211B50"/><stop offset=".62" stop-color="#6C4087"/><stop offset="1" stop-color="#EE9468"/>
        </linearGradient>
        <g transform="${isCloseUp ? 'scale(1.8) translate(-300 -150)' : 'scale(1)'}">
        <rect width="${WIDTH}" height="345" fill="url(#sky)"/>
        ${times(STAR_COUNT, (index) => drawStar(index, timeSec)).join('')}
        ${drawCloud({ y: 120, speedPxPerSec: 5 }, timeSec)}
        ${drawCloud({ y: 190, speedPxPerSec: 8 }, timeSec)}
        <path d="M0 316Q125 228 260 292T545 276Q675 182 768 260V480H0Z" fill="#2B2052"/>
        <path d="M0 366Q300 334 768 366V480H0Z" fill="#17122F"/>
        <path d="M598 366H682L756 480H488Z" fill="#292347"/>
        ${drawTree({ x: 160, top: 212, halfWidth: 46 }, timeSec)}
        ${drawTree({ x: 231, top: 266, halfWidth: 33 }, timeSec)}
        <path d="M392 366V258L492 186L592 258V286H692V366Z" fill="#0F0C26"/>
        <rect x="425" y="274" width="42" height="38" rx="4" fill="#FFD27A" fill-opacity="${0.93 + 0.07 * Math.sin(timeSec * 2)}"/>
        <rect x="513" y="290" width="38" height="76" rx="4" fill="#F7B25C"/>
        </g>
        <text x="${WIDTH / 2}" y="116" text-anchor="middle" font-family="monospace" font-size="16" fill="#EDEDF5" fill-opacity=".8">${format(now, 'yyyy-MM-dd HH:mm:ss')}</text>
    </svg>`;
}

/** Renders the driveway at dusk as a JPEG. The motion and the timestamp depend only on `now`. */
export function renderDrivewayFrame(now, isCloseUp) {
    return sharp(Buffer.from(drawScene(now, isCloseUp)))
        .jpeg({ quality: 88 })
        .toBuffer();
}
