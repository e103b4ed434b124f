import {useEffect, useEffectEvent} from 'react';
import {Card} from '../components/Card';
import {InlineMessage} from '../components/InlineMessage';
import {useDraftForm} from '../hooks/useDraftForm';
import {validateProfileDefaults} from '../profiles/profileSchema';
import {AudioFields} from './AudioFields';
import {LatencyFields} from './LatencyFields';
import {VideoFields} from './VideoFields';

/** Calls `onChange` with each valid edit. */
export const ProfileDefaultsForm = ({profileDefaults, onChange}) => {
  const form = useDraftForm(() => profileDefaults, validateProfileDefaults);

  const saveValidEdit = useEffectEvent(value => {
    if (!form.errorCodes && JSON.stringify(value) !== JSON.stringify(profileDefaults)) {
      onChange(value);
    }
  });
  useEffect(() => saveValidEdit(form.value), [form.value]);

  return (
    <Card>
      <VideoFields form={form} />
      <AudioFields form={form} />
      <LatencyFields form={form} path="latencyMs" />
      {form.errorCodes && (
        <InlineMessage tone="warning" message="Changes are saved once the latency is valid." />
      )}
    </Card>
  );
};
