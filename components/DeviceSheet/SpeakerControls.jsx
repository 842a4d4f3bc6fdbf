import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/tokens';
import { joinStateText } from '../../utils/tiles/describeTile';
import { findCommandSpec } from '../../utils/tiles/deviceStates';
import AppText from '../AppText';
import IconButton from '../IconButton';
import PercentSlider from './PercentSlider';
import StateSummary from './StateSummary';

function listButtons({ playbackStatus, mute }) {
    return [
        { command: 'stop', label: 'Stop', icon: Square },
        { command: 'previousTrack', label: 'Previous track', icon: SkipBack },
        playbackStatus === 'playing'
            ? { command: 'pause', label: 'Pause', icon: Pause, isPrimary: true }
            : { command: 'play', label: 'Play', icon: Play, isPrimary: true },
        { command: 'nextTrack', label: 'Next track', icon: SkipForward },
        mute === 'muted'
            ? { command: 'unmute', label: 'Unmute', icon: Volume2 }
            : { command: 'mute', label: 'Mute', icon: VolumeX },
    ];
}

export default function SpeakerControls({ tile, description, values, onCommand }) {
    const buttons = listButtons(values).filter(({ command }) => findCommandSpec(tile, command));
    const hasVolume = findCommandSpec(tile, 'setVolume') && Number.isFinite(values.volume);
    const caption = joinStateText(
        hasVolume && (values.playbackStatus ?? values.switch) && description.text,
        values.audioTrackData,
    );

    return (
        <>
            {hasVolume ? (
                <PercentSlider
                    label="Volume"
                    icon={Volume2}
                    color={COLORS.textAccent}
                    percent={values.volume}
                    idleText={values.mute === 'muted' && 'Muted'}
                    onChange={(percent, options) => onCommand('setVolume', [percent], options)}
                />
            ) : (
                <StateSummary description={description} />
            )}
            {caption !== '' && (
                <AppText color={COLORS.textSecondary} numberOfLines={2} style={styles.caption}>
                    {caption}
                </AppText>
            )}
            <View style={styles.row}>
                {buttons.map(({ command, label, icon, isPrimary }, index) => (
                    <IconButton
                        key={index}
                        icon={icon}
                        label={label}
                        onPress={() => onCommand(command)}
                        style={isPrimary && styles.primaryButton}
                    />
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    caption: { textAlign: 'center' },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
    primaryButton: { width: 60, height: 60, backgroundColor: COLORS.accent },
});
