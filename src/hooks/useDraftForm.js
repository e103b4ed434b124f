import {useMemo, useRef, useState} from 'react';
import {getFieldErrorText} from '../messages/profileMessages';

// A field's path is `name` or `group.name`.
const getValueAtPath = (draft, path) => path.split('.').reduce((value, key) => value[key], draft);

function setValueAtPath(draft, path, value) {
  const [key, nestedKey] = path.split('.');
  return {...draft, [key]: nestedKey ? {...draft[key], [nestedKey]: value} : value};
}

/**
 * Holds a form's draft. `validate(draft)` returns `{value, errorCodes}`. A text field shows its
 * error after it loses focus or after `revealErrors`.
 */
export function useDraftForm(createDraft, validate) {
  const [initialDraft] = useState(createDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [revealedPaths, setRevealedPaths] = useState(new Set());
  const inputsRef = useRef({});
  const {value, errorCodes} = useMemo(() => validate(draft), [validate, draft]);

  const setField = (path, fieldValue) =>
    setDraft(current => setValueAtPath(current, path, fieldValue));
  const revealPaths = paths => setRevealedPaths(current => new Set([...current, ...paths]));

  /** Shows the errors of the paths that match and focuses the first. Returns whether there are any. */
  const revealErrors = (isPathIncluded = () => true) => {
    const paths = Object.keys(errorCodes ?? {}).filter(isPathIncluded);
    revealPaths(paths);
    inputsRef.current[paths[0]]?.focus();
    return paths.length > 0;
  };

  const getChoiceProps = path => ({
    value: getValueAtPath(draft, path),
    onChange: choice => setField(path, choice),
  });

  const getTextProps = path => {
    const errorCode = revealedPaths.has(path) && errorCodes?.[path];
    return {
      ref: input => {
        inputsRef.current[path] = input;
      },
      value: String(getValueAtPath(draft, path) ?? ''),
      error: errorCode ? getFieldErrorText(path.split('.').at(-1), errorCode) : null,
      onChangeText: text => setField(path, text),
      onBlur: () => revealPaths([path]),
    };
  };

  const isDirty = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  return {
    draft,
    value,
    errorCodes,
    isDirty,
    setDraft,
    setField,
    revealErrors,
    getChoiceProps,
    getTextProps,
  };
}
