import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../assets/styles/layout';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {IconButton} from '../IconButton';
import {SectionHeader} from '../SectionHeader';
import {TextField} from '../TextField';
import {CommandField} from './CommandField';

const MAX_CUE_LENGTH = 80;
const PRESET_CUES = ['Stand by', '30 seconds', 'Wrap up'];

export const CueSection = ({remote}) => {
  const {state, commands, sendCommand, disabled} = remote;
  const [draft, setDraft] = useState('');
  const draftCue = draft.trim();
  const canSendDraft = draftCue !== '' && !disabled;
  const sendCue = cueText => sendCommand('cueText', cueText);
  const sendDraft = () => canSendDraft && sendCue(draftCue);

  // The draft stays until the guest shows it, so a failed command loses no text.
  const [previousCueText, setPreviousCueText] = useState(state.cueText);
  if (state.cueText !== previousCueText) {
    setPreviousCueText(state.cueText);
    setDraft(state.cueText === draftCue ? '' : draft);
  }

  return (
    <>
      <SectionHeader title="Cue" />
      <Card>
        <CommandField label="On the guest’s screen" command={commands.cueText}>
          <View style={styles.row}>
            <AppText variant={state.cueText ? 'heading' : 'body'} style={styles.flexible}>
              {state.cueText || 'No cue'}
            </AppText>
            {Boolean(state.cueText) && (
              <Button label="Clear cue" isSmall disabled={disabled} onPress={() => sendCue('')} />
            )}
          </View>
        </CommandField>
        <TextField
          label="New cue"
          placeholder="Look at the lens"
          value={draft}
          maxLength={MAX_CUE_LENGTH}
          autoCapitalize="sentences"
          autoCorrect
          returnKeyType="send"
          onChangeText={setDraft}
          onSubmitEditing={sendDraft}
          action={
            <IconButton
              icon="send"
              label="Send cue"
              variant="link"
              disabled={!canSendDraft}
              onPress={sendDraft}
            />
          }
        />
        <View style={styles.presets}>
          {PRESET_CUES.map(cueText => (
            <Button
              key={cueText}
              label={cueText}
              isSmall
              disabled={disabled}
              onPress={() => sendCue(cueText)}
              style={styles.preset}
            />
          ))}
        </View>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  flexible: {flex: 1},
  presets: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  preset: {flexGrow: 1, paddingHorizontal: spacing.sm},
});
