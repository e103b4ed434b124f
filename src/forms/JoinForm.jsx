import {Platform, StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/styles/layout';
import {MAX_DISPLAY_NAME_LENGTH} from '../account/displayName';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {CodeInput} from '../components/CodeInput';
import {InlineMessage} from '../components/InlineMessage';
import {ConsentNotice} from '../components/sessions/ConsentNotice';
import {TextField} from '../components/TextField';
import {getCodeErrorAdvice, getSessionErrorText} from '../messages/sessionMessages';
import {SESSION_CODE_LENGTH} from '../sessions/parseInvite';

/** Latin letters and digits, without word suggestions. */
const CODE_KEYBOARD_TYPE = Platform.select({ios: 'ascii-capable', android: 'visible-password'});

/** `form` comes from useJoinForm. The consent notice precedes Join, so no screen size hides it. */
export const JoinForm = ({form, onScan}) => {
  const errorText = form.error && getSessionErrorText(form.error);
  const codeAdvice = getCodeErrorAdvice(form.error);
  const isNameError = form.error?.code === 'NAME_REQUIRED';

  return (
    <View style={styles.form}>
      <View style={styles.code}>
        <CodeInput
          label="Session code"
          value={form.code}
          length={SESSION_CODE_LENGTH}
          error={codeAdvice && errorText}
          autoCapitalize="characters"
          autoComplete="off"
          keyboardType={CODE_KEYBOARD_TYPE}
          returnKeyType="done"
          readOnly={form.isJoining}
          onChangeText={form.changeCode}
        />
        {codeAdvice && (
          <AppText variant="label" color="secondaryText">
            {codeAdvice}
          </AppText>
        )}
      </View>
      <TextField
        label="Your name"
        value={form.name}
        error={isNameError && errorText}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="go"
        readOnly={form.isJoining}
        onChangeText={form.changeName}
        onSubmitEditing={form.submit}
      />
      <ConsentNotice />
      {!codeAdvice && !isNameError && <InlineMessage message={errorText} />}
      <Button
        label={form.isJoining ? 'Joining…' : 'Join'}
        variant="primary"
        isLoading={form.isJoining}
        onPress={form.submit}
      />
      <View style={styles.sources}>
        <Button
          label="Scan QR code"
          icon="qrcode-scan"
          disabled={form.isJoining}
          onPress={onScan}
          style={styles.source}
        />
        <Button
          label="Paste"
          aria-label="Paste invite"
          icon="content-paste"
          disabled={form.isJoining}
          onPress={form.pasteInvite}
          style={styles.source}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  form: {gap: spacing.lg, marginTop: spacing.xs},
  code: {gap: spacing.xs},
  sources: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: -spacing.xs},
  source: {flexGrow: 1},
});
