import maxBy from 'lodash/maxBy';
import { describeAttribute, getAttributeName } from './attributes';
import { joinStateText } from './describeTile';
import { getAttributeState } from './deviceStates';

// As bare values these mean nothing to a user.
const UNLISTED_ATTRIBUTES = ['hue', 'saturation', 'fanSpeed', 'audioTrackData'];

const CLIMATE_ATTRIBUTES = ['temperature', 'heatingSetpoint', 'coolingSetpoint'];

/** The attributes that each control type's controls already show, besides the tile's own. */
const CONTROL_ATTRIBUTES = {
    light: ['level'],
    thermostat: [...CLIMATE_ATTRIBUTES, 'thermostatFanMode', 'thermostatOperatingState'],
    airConditioner: [...CLIMATE_ATTRIBUTES, 'switch', 'fanMode'],
    shade: ['shadeLevel', 'level'],
    fan: ['fanMode'],
    speaker: ['switch', 'volume', 'mute'],
};

/** Lists the known values of `device` that its sheet does not show elsewhere, `tile.component` first. */
export function listOtherReadings(tile, device, hasControls) {
    const shownAttributes = [
        tile.attribute,
        ...((hasControls && CONTROL_ATTRIBUTES[tile.controlType]) || []),
    ];
    const isOwnComponent = ({ component }) => component === tile.component;
    return device.lastStatus
        .filter(
            ({ attribute, value }) =>
                value !== null && value !== '' && !UNLISTED_ATTRIBUTES.includes(attribute),
        )
        .filter((state) => !(isOwnComponent(state) && shownAttributes.includes(state.attribute)))
        .sort((a, b) => isOwnComponent(b) - isOwnComponent(a))
        .map((state) => {
            const componentLabel = device.components.find(({ id }) => id === state.component)?.label;
            return {
                key: `${state.component} ${state.attribute}`,
                name: joinStateText(
                    !isOwnComponent(state) && (componentLabel ?? 'Main'),
                    getAttributeName(state.attribute),
                ),
                text: describeAttribute(state).text,
                updatedAt: state.updatedAt,
            };
        });
}

/** Returns when the tile's attribute, or a setting among its controls, last changed. */
export function getLastChangeTime(tile, device) {
    const settings = (CONTROL_ATTRIBUTES[tile.controlType] ?? []).filter(
        (attribute) => attribute !== 'temperature',
    );
    const timestamps = [tile.attribute, ...settings].map(
        (attribute) => getAttributeState(device, { component: tile.component, attribute }).updatedAt,
    );
    return maxBy(timestamps, Date.parse);
}
