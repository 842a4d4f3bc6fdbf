import * as Device from 'expo-device';
import { MAX_NAME_LENGTH } from '../constants/limits';

/** Returns the name that identifies this device in the list of sessions, if the platform reports one. */
export function getDeviceName() {
    return (Device.modelName || Device.osName)?.slice(0, MAX_NAME_LENGTH);
}
