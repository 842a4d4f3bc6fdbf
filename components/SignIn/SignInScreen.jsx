import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_WIDTHS_PX } from '../../constants/tokens';
import AppText from '../AppText';
import FormScrollView from '../FormScrollView';
import WallDisplayButton from '../Pairing/WallDisplayButton';
import Screen from '../Screen';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

export default function SignInScreen() {
    const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
    return (
        <Screen>
            <FormScrollView maxWidth={MAX_WIDTHS_PX.form}>
                <View style={styles.form}>
                    {isCodeSent ? (
                        <CodeStep email={email} onBack={() => setStep({ email, isCodeSent: false })} />
                    ) : (
                        <EmailStep
                            initialEmail={email}
                            onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
                        />
                    )}
                    {!isCodeSent && <WallDisplayButton />}
                </View>
                <AppText variant="caption" style={styles.disclaimer}>
                    Not a product of Samsung or SmartThings.
                </AppText>
            </FormScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    form: { flexGrow: 1, justifyContent: 'center', gap: 16, paddingTop: 56 },
    disclaimer: { fontSize: 12, textAlign: 'center' },
});
