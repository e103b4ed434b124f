import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/styles/layout';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {FieldRow} from '../components/FieldRow';
import {InlineMessage} from '../components/InlineMessage';
import {Screen} from '../components/Screen';
import {SectionHeader} from '../components/SectionHeader';
import {SegmentedControl} from '../components/SegmentedControl';
import {TextField} from '../components/TextField';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useDraftForm} from '../hooks/useDraftForm';
import {useIsStreamActive} from '../hooks/useIsStreamActive';
import {useProfiles} from '../hooks/useProfiles';
import {getEndpointTitle} from '../messages/profileMessages';
import {ConnectionTestSheet} from '../modals/ConnectionTestSheet';
import {LeaveGuard} from '../modals/LeaveGuard';
import {changeDraftMode, validateProfileDraft} from '../profiles/profileDraft';
import {ENDPOINT_NAMES_BY_MODE, MODES} from '../profiles/profileOptions';
import {buildOptions, formatMode} from '../utils/format';
import {AudioFields} from './AudioFields';
import {EndpointFields} from './EndpointFields';
import {VideoFields} from './VideoFields';

const MODE_OPTIONS = buildOptions(MODES, formatMode);

export const ProfileForm = ({title, createDraft, isImported, onClose}) => {
  const {repository} = useProfiles();
  const isStreamActive = useIsStreamActive();
  const form = useDraftForm(createDraft, validateProfileDraft);
  const [isTesting, setIsTesting] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const {mode} = form.draft;

  const saving = useAsyncAction(async () => {
    if (!isSaved && !form.revealErrors()) {
      await repository.saveProfile(form.value);
      setIsSaved(true);
    }
  });

  // Closing waits for the render that lifts the discard guard.
  useEffect(() => {
    if (isSaved) {
      onClose();
    }
  }, [isSaved, onClose]);

  const startTest = () => {
    if (!form.revealErrors(path => path !== 'name')) {
      setIsTesting(true);
    }
  };

  const footer = (
    <View style={styles.footer}>
      <InlineMessage
        message={
          saving.error && 'Couldn’t save. Check that the phone has free space, then try again.'
        }
      />
      {isStreamActive && <InlineMessage tone="info" message="Stop the running stream to test." />}
      <FieldRow weights={[5, 4]}>
        <Button label="Test connection" disabled={isStreamActive} onPress={startTest} />
        <Button label="Save" variant="primary" isLoading={saving.isPending} onPress={saving.run} />
      </FieldRow>
    </View>
  );

  return (
    <Screen title={title} onBack={onClose} footer={footer}>
      {isImported && (
        <InlineMessage tone="success" message="Filled in from the link. Check it and save." />
      )}
      <TextField label="Name" autoCapitalize="sentences" {...form.getTextProps('name')} />
      <SegmentedControl
        label="Mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={nextMode => form.setDraft(changeDraftMode(form.draft, nextMode))}
      />
      {ENDPOINT_NAMES_BY_MODE[mode].map((endpointName, index) => (
        <EndpointFields
          key={endpointName}
          form={form}
          endpointName={endpointName}
          title={getEndpointTitle(mode, endpointName)}
          labelPrefix={index > 0 ? 'Return' : null}
        />
      ))}
      {mode !== 'player' && (
        <>
          <SectionHeader title="Video" />
          <Card>
            <VideoFields form={form} />
          </Card>
          <SectionHeader title="Audio · stereo AAC" />
          <Card>
            <AudioFields form={form} />
          </Card>
        </>
      )}
      <ConnectionTestSheet
        isVisible={isTesting}
        profile={form.value}
        onClose={() => setIsTesting(false)}
      />
      <LeaveGuard
        isActive={(form.isDirty || isImported) && !isSaved}
        title="Discard changes?"
        message="Your changes haven’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: {flex: 1, gap: spacing.sm},
});
