import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { triggerHaptic } from '../../services/haptics';
import { describeClimate } from '../../utils/tiles/climate';
import { getDraggedSetpoint } from '../../utils/tiles/dialGeometry';
import Dial from '../Tiles/Dial';
import { getSheetColors } from './sheetColors';

const DIAL_SIZE = 240;

/** A dial whose ring can be dragged. The steppers below it serve keyboards and screen readers. */
export default function DialControl({ tile, values, onCommand }) {
    const [draggedValues, setDraggedValues] = useState({});
    const { dial } = describeClimate({ tile, values });
    const preview = describeClimate({ tile, values: { ...values, ...draggedValues } });

    function findSetpoint({ x, y, translationX, translationY }) {
        const radius = DIAL_SIZE / 2;
        const point = { x: x / radius - 1, y: y / radius - 1 };
        return getDraggedSetpoint(
            dial,
            { x: point.x - translationX / radius, y: point.y - translationY / radius },
            point,
            draggedValues,
        );
    }

    function handleDrag(event) {
        const setpoint = findSetpoint(event);
        if (!setpoint || setpoint.value === draggedValues[setpoint.attribute]) return;
        triggerHaptic('selection');
        setDraggedValues({ [setpoint.attribute]: setpoint.value });
    }

    function handleDragEnd(event, isReleased) {
        const setpoint = findSetpoint(event);
        if (setpoint && isReleased) onCommand(setpoint.command, [setpoint.value]);
        setDraggedValues({});
    }

    // The dial moves in whole steps, so the JavaScript thread keeps up with it.
    const gesture = Gesture.Pan()
        .withTestId('dial')
        .runOnJS(true)
        .minDistance(2)
        .onUpdate(handleDrag)
        .onEnd(handleDragEnd);

    return (
        <GestureDetector gesture={gesture}>
            <View accessible aria-live="polite" style={styles.dial}>
                <Dial dial={preview.dial} size={DIAL_SIZE} colors={getSheetColors(preview)} />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    // The margin pulls the next row up into the opening of the arc.
    dial: { alignSelf: 'center', marginBottom: -36 },
});
